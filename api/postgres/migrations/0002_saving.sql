ALTER TABLE "used_keys" DROP CONSTRAINT "used_keys_once";--> statement-breakpoint
DROP INDEX "bookings_member_id_shop_id_changed_at_index";--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD COLUMN "staff_name" text;--> statement-breakpoint
ALTER TABLE "custody_events" ADD COLUMN "staff_name" text;--> statement-breakpoint
UPDATE "clinical_notes" n SET "staff_name" = s."name" FROM "staff" s WHERE s."id" = n."staff_id";--> statement-breakpoint
UPDATE "custody_events" e SET "staff_name" = s."name" FROM "staff" s WHERE s."id" = e."staff_id";--> statement-breakpoint
-- Format 1 hashed a body after validation, which cannot be done again. Its keys now match any body.
UPDATE "used_keys" SET "request_hash" = '';--> statement-breakpoint
ALTER TABLE "clinical_notes" ALTER COLUMN "staff_name" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "custody_events" ALTER COLUMN "staff_name" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_last_activity" ON "bookings" USING btree ("member_id","shop_id",greatest("start_at", "changed_at"));--> statement-breakpoint
CREATE INDEX "bookings_of_pet" ON "bookings" USING btree ("pet_id","shop_id","status",least("start_at", "changed_at"));--> statement-breakpoint
CREATE INDEX "purchases_pet_id_shop_id_reminds_created_at_index" ON "purchases" USING btree ("pet_id","shop_id","reminds","created_at");--> statement-breakpoint
ALTER TABLE "used_keys" ADD CONSTRAINT "used_keys_once" UNIQUE("key","shop_id");
