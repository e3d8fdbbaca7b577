CREATE INDEX "memberships_without_reminders" ON "memberships" USING btree ("shop_id","member_id") WHERE not "memberships"."wants_reminders";--> statement-breakpoint
ALTER INDEX "memberships_search" SET (gin_pending_list_limit = 512);
