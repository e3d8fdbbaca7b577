CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"label" text NOT NULL,
	"from" timestamptz NOT NULL,
	"until" timestamptz NOT NULL
);--> statement-breakpoint
DROP INDEX "bookings_one_per_slot";--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "warning" text;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "at_once" integer;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "logo_is_pale" boolean;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "pets_at_once" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "unseen" boolean;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "cancelled_by_shop" boolean;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "moved_from" timestamptz;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "booked_with" uuid;--> statement-breakpoint
UPDATE "services" SET "at_once" = 1;--> statement-breakpoint
UPDATE "pets" SET "warning" = '', "note" = '';--> statement-breakpoint
UPDATE "bookings" SET "unseen" = false, "cancelled_by_shop" = "status" = 'cancelled' AND "updated_by" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ALTER COLUMN "warning" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ALTER COLUMN "note" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "services" ALTER COLUMN "at_once" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "unseen" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ALTER COLUMN "cancelled_by_shop" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "blocks_shop_id_until_index" ON "blocks" USING btree ("shop_id","until");--> statement-breakpoint
CREATE INDEX "bookings_shop_id_unseen_index" ON "bookings" USING btree ("shop_id","unseen");--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;
