ALTER TABLE "memberships" ADD COLUMN "last_bought" jsonb;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "barcode" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "service_name" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "price_cents" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "member_discount_pct" integer;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "needs_check" boolean;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "checked_by" uuid;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "item_name" text;--> statement-breakpoint
UPDATE "reminders" r SET "item_name" = p."item_name" FROM "purchases" p WHERE r."kind" = 'food' AND p."id" = r."source_id";--> statement-breakpoint
-- Format 1 did not record what a booking was made at, so it takes the terms in force at the upgrade.
UPDATE "bookings" b SET "service_name" = s."name", "price_cents" = s."price_cents", "member_discount_pct" = h."member_discount_pct"
FROM "services" s JOIN "shops" h ON h."id" = s."shop_id" WHERE s."id" = b."service_id";--> statement-breakpoint
UPDATE "purchases" SET "needs_check" = "voided_at" IS NULL AND coalesce("check" NOT LIKE 'The price or discount%', false);--> statement-breakpoint
UPDATE "memberships" m SET "last_bought" = coalesce((
  SELECT jsonb_object_agg("item", to_char("at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) FROM (
    SELECT coalesce("service_id", "product_id") AS "item", max("created_at") AS "at" FROM "purchases"
    WHERE "member_id" = m."member_id" AND "shop_id" = m."shop_id" AND "voided_at" IS NULL GROUP BY 1 ORDER BY 2 DESC LIMIT 24
  ) latest
), '{}');--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "last_bought" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "service_name" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "price_cents" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "member_discount_pct" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ALTER COLUMN "needs_check" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_checked_by_staff_id_fk" FOREIGN KEY ("checked_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_member_id_shop_id_changed_at_index" ON "bookings" USING btree ("member_id","shop_id","changed_at");--> statement-breakpoint
CREATE INDEX "purchases_shop_id_needs_check_index" ON "purchases" USING btree ("shop_id","needs_check");
