CREATE TYPE "public"."request_state" AS ENUM('waiting', 'confirmed', 'refused');--> statement-breakpoint
CREATE TYPE "public"."consent_method" AS ENUM('phone', 'counter', 'removal');--> statement-breakpoint
CREATE TABLE "card_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"digits" text NOT NULL,
	"state" "request_state" NOT NULL,
	"form" jsonb NOT NULL,
	"expires_at" timestamptz NOT NULL
);--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"push_token" text,
	"moved" boolean NOT NULL,
	"own_profile" jsonb,
	CONSTRAINT "cards_once" UNIQUE("token_hash","shop_id")
);--> statement-breakpoint
CREATE TABLE "permission_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pet_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"scope" "permission_scope" NOT NULL,
	"granted" boolean NOT NULL,
	"changed_at" timestamptz NOT NULL,
	"method" "consent_method" NOT NULL,
	"signed_by" text,
	"revision" bigint NOT NULL
);--> statement-breakpoint
ALTER TABLE "members" DROP CONSTRAINT "members_token";--> statement-breakpoint
ALTER TABLE "pets" DROP CONSTRAINT "pets_tag_code";--> statement-breakpoint
ALTER TABLE "permissions" DROP CONSTRAINT "permissions_custody";--> statement-breakpoint
ALTER TABLE "clinical_notes" DROP CONSTRAINT "clinical_notes_pet_id_pets_id_fk";--> statement-breakpoint
ALTER TABLE "custody_events" DROP CONSTRAINT "custody_events_pet_id_pets_id_fk";--> statement-breakpoint
ALTER TABLE "permissions" DROP CONSTRAINT "permissions_pet_id_pets_id_fk";--> statement-breakpoint
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_pet_id_pets_id_fk";--> statement-breakpoint
ALTER TABLE "purchases" DROP CONSTRAINT "purchases_pet_id_pets_id_fk";--> statement-breakpoint
ALTER TABLE "reminders" DROP CONSTRAINT "reminders_pet_id_pets_id_fk";--> statement-breakpoint
DROP INDEX "permissions_shop_id_last_custody_index";--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "erased" boolean;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "phone_key" text;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "shop_id" uuid;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "other_tag_codes" jsonb;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "last_custody" "custody_kind";--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "stay_dismissed" boolean;--> statement-breakpoint
ALTER TABLE "permissions" ADD COLUMN "method" "consent_method";--> statement-breakpoint
ALTER TABLE "permissions" ADD COLUMN "signed_by" text;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "country" text;--> statement-breakpoint
-- A member's one token becomes a card at each of their shops.
INSERT INTO "cards" ("id", "token_hash", "shop_id", "member_id", "push_token", "moved")
SELECT s."id", m."token_hash", s."shop_id", m."id", m."push_token", false
FROM "memberships" s JOIN "members" m ON m."id" = s."member_id" WHERE m."token_hash" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" DROP CONSTRAINT "pets_pkey";--> statement-breakpoint
-- Each shop gets its own copy of a pet. A shop that the member has left gets it as it was then.
INSERT INTO "pets" ("id", "shop_id", "member_id", "name", "species", "breed", "birth_date", "tag_code", "gone")
SELECT p."id", s."shop_id", p."member_id", p."name", p."species", p."breed", p."birth_date", p."tag_code", p."gone"
FROM "pets" p JOIN "memberships" s ON s."member_id" = p."member_id" AND s."status" = 'active'
UNION ALL
SELECT p."id", s."shop_id", s."member_id", p."name", p."species", p."breed", p."birthDate", p."tagCode", p."gone"
FROM "memberships" s, jsonb_to_recordset(s."pets_on_leaving")
  p ("id" uuid, "name" text, "species" species, "breed" text, "birthDate" date, "tagCode" text, "gone" boolean)
WHERE s."status" = 'left';--> statement-breakpoint
DELETE FROM "pets" WHERE "shop_id" IS NULL;--> statement-breakpoint
UPDATE "pets" p SET "other_tag_codes" = '[]',
  "last_custody" = (SELECT "kind" FROM "custody_events" e WHERE e."pet_id" = p."id" AND e."shop_id" = p."shop_id" ORDER BY "revision" DESC LIMIT 1),
  "stay_dismissed" = false;--> statement-breakpoint
UPDATE "memberships" SET "erased" = false, "phone_key" = '', "search_text" = '';--> statement-breakpoint
UPDATE "permissions" SET "method" = 'phone';--> statement-breakpoint
INSERT INTO "permission_log" ("id", "pet_id", "shop_id", "scope", "granted", "changed_at", "method", "revision")
SELECT "id", "pet_id", "shop_id", "scope", "granted", "changed_at", "method", 0 FROM "permissions";--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_key" PRIMARY KEY("id","shop_id");--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "erased" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "phone_key" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ALTER COLUMN "shop_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ALTER COLUMN "other_tag_codes" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ALTER COLUMN "stay_dismissed" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "permissions" ALTER COLUMN "method" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "card_requests_shop_id_expires_at_index" ON "card_requests" USING btree ("shop_id","expires_at");--> statement-breakpoint
CREATE INDEX "cards_member_id_shop_id_index" ON "cards" USING btree ("member_id","shop_id");--> statement-breakpoint
CREATE INDEX "permission_log_pet_id_shop_id_index" ON "permission_log" USING btree ("pet_id","shop_id");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_phone_key_index" ON "memberships" USING btree ("shop_id","phone_key");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_erased_index" ON "memberships" USING btree ("shop_id","erased");--> statement-breakpoint
CREATE INDEX "memberships_unindexed" ON "memberships" USING btree ("id") WHERE "memberships"."search_text" = '';--> statement-breakpoint
CREATE INDEX "pets_shop_id_last_custody_index" ON "pets" USING btree ("shop_id","last_custody");--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "name";--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "phone";--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "email";--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "push_token";--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "token_hash";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "shared";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "pets_on_leaving";--> statement-breakpoint
ALTER TABLE "permissions" DROP COLUMN "last_custody";--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_tag_code" UNIQUE("tag_code","shop_id");--> statement-breakpoint
ALTER TABLE "card_requests" ADD CONSTRAINT "card_requests_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_requests" ADD CONSTRAINT "card_requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permission_log" ADD CONSTRAINT "permission_log_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permission_log" ADD CONSTRAINT "permission_log_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD CONSTRAINT "clinical_notes_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_events" ADD CONSTRAINT "custody_events_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_pet" FOREIGN KEY ("pet_id","shop_id") REFERENCES "public"."pets"("id","shop_id") ON DELETE no action ON UPDATE no action;
