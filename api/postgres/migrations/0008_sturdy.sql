CREATE TABLE "restore_mark" (
	"written_by" text NOT NULL
);--> statement-breakpoint
DROP INDEX "pets_shop_id_last_custody_index";--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "blocked" boolean;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "revision" bigint;--> statement-breakpoint
UPDATE "purchases" SET "revision" = 0;--> statement-breakpoint
UPDATE "memberships" SET "blocked" = false;--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "blocked" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ALTER COLUMN "revision" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "memberships_shop_id_joined_at_index" ON "memberships" USING btree ("shop_id","joined_at");--> statement-breakpoint
CREATE INDEX "purchases_shop_id_revision_index" ON "purchases" USING btree ("shop_id","revision");--> statement-breakpoint
CREATE INDEX "pets_shop_id_last_custody_index" ON "pets" USING btree ("shop_id","last_custody") WHERE "pets"."last_custody" is not null;
