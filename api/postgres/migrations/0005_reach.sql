CREATE TYPE "public"."tick_state" AS ENUM('reminded', 'skipped');--> statement-breakpoint
CREATE TABLE "offer_pushes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"claimed_until" timestamptz,
	"failures" integer NOT NULL,
	"claim_id" uuid
);--> statement-breakpoint
CREATE TABLE "ticks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"state" "tick_state" NOT NULL,
	"staff_id" uuid NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "ticks_once" UNIQUE("subject","shop_id")
);--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "calendar_token" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "wants_reminders" boolean;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "wants_offers" boolean;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "failures" integer;--> statement-breakpoint
UPDATE "shops" SET "phone" = '', "address" = '';--> statement-breakpoint
UPDATE "memberships" SET "wants_reminders" = true, "wants_offers" = true;--> statement-breakpoint
UPDATE "cards" SET "calendar_token" = replace(gen_random_uuid()::text, '-', '');--> statement-breakpoint
UPDATE "reminders" SET "failures" = 0;--> statement-breakpoint
ALTER TABLE "cards" ALTER COLUMN "calendar_token" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "wants_reminders" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "wants_offers" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "shops" ALTER COLUMN "phone" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "shops" ALTER COLUMN "address" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "reminders" ALTER COLUMN "failures" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "cards_shop_id_index" ON "cards" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "cards_calendar_token_index" ON "cards" USING btree ("calendar_token");--> statement-breakpoint
ALTER TABLE "offer_pushes" ADD CONSTRAINT "offer_pushes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticks" ADD CONSTRAINT "ticks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticks" ADD CONSTRAINT "ticks_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;
