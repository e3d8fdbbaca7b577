CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'left');--> statement-breakpoint
CREATE TYPE "public"."species" AS ENUM('dog', 'cat', 'rabbit', 'bird', 'other');--> statement-breakpoint
CREATE TYPE "public"."custody_kind" AS ENUM('check_in', 'check_out');--> statement-breakpoint
CREATE TYPE "public"."permission_scope" AS ENUM('clinical', 'custody');--> statement-breakpoint
CREATE TYPE "public"."service_kind" AS ENUM('bath', 'grooming', 'consultation', 'other');--> statement-breakpoint
CREATE TYPE "public"."shop_type" AS ENUM('pet_shop', 'groomer', 'clinic', 'hotel', 'daycare');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('owner', 'staff', 'clinician');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('booked', 'done', 'no_show', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('active', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."price_reason" AS ENUM('list', 'member', 'offer', 'free');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('food', 'bath');--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"push_token" text,
	"token_hash" text,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "members_user" UNIQUE("user_id"),
	CONSTRAINT "members_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"joined_at" timestamptz NOT NULL,
	"status" "membership_status" NOT NULL,
	"last_seen_at" timestamptz NOT NULL,
	"revision" bigint NOT NULL,
	"shared" boolean NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"pets_on_leaving" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"stamps" integer NOT NULL,
	"free_used" integer NOT NULL,
	"food_pets" jsonb NOT NULL,
	CONSTRAINT "memberships_once" UNIQUE("member_id","shop_id"),
	CONSTRAINT "memberships_card" CHECK ("memberships"."stamps" >= 0 and "memberships"."free_used" >= 0)
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"name" text NOT NULL,
	"species" "species" NOT NULL,
	"breed" text,
	"birth_date" date,
	"tag_code" text NOT NULL,
	"gone" boolean NOT NULL,
	CONSTRAINT "pets_tag_code" UNIQUE("tag_code")
);
--> statement-breakpoint
CREATE TABLE "phone_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamptz NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"used_at" timestamptz,
	CONSTRAINT "phone_links_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "stamp_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"stamps" integer NOT NULL,
	"free_used" integer NOT NULL,
	"reason" text NOT NULL,
	"staff_id" uuid,
	"at" timestamptz NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinical_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pet_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamptz NOT NULL,
	"weight_kg" numeric,
	"text" text NOT NULL,
	"corrects" uuid,
	CONSTRAINT "clinical_notes_corrected_once" UNIQUE("corrects")
);
--> statement-breakpoint
CREATE TABLE "custody_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pet_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"kind" "custody_kind" NOT NULL,
	"at" timestamptz NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "permissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pet_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"scope" "permission_scope" NOT NULL,
	"granted" boolean NOT NULL,
	"changed_at" timestamptz NOT NULL,
	"last_custody" "custody_kind",
	CONSTRAINT "permissions_once" UNIQUE("pet_id","shop_id","scope"),
	CONSTRAINT "permissions_custody" CHECK ("permissions"."granted" or "permissions"."last_custody" is null)
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"base64" text NOT NULL,
	CONSTRAINT "logos_shop" UNIQUE("shop_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"archived" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"is_food" boolean NOT NULL,
	"default_pack_days" integer,
	CONSTRAINT "products_price" CHECK ("products"."price_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"archived" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" "service_kind" NOT NULL,
	"duration_min" integer NOT NULL,
	"earns_stamp" boolean NOT NULL,
	CONSTRAINT "services_figures" CHECK ("services"."price_cents" >= 0 and "services"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamptz NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "shop_type" NOT NULL,
	"logo_id" uuid,
	"hours" jsonb NOT NULL,
	"slot_minutes" integer NOT NULL,
	"member_discount_pct" integer NOT NULL,
	"join_token" text NOT NULL,
	"clinical_enabled" boolean NOT NULL,
	"custody_enabled" boolean NOT NULL,
	"bath_interval_days" integer NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"revision" bigint NOT NULL,
	"setup_revision" bigint NOT NULL,
	CONSTRAINT "shops_account" UNIQUE("account_id"),
	CONSTRAINT "shops_join_token" UNIQUE("join_token"),
	CONSTRAINT "shops_discount" CHECK ("shops"."member_discount_pct" between 0 and 50),
	CONSTRAINT "shops_slot" CHECK ("shops"."slot_minutes" > 0)
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"name" text NOT NULL,
	"pin_hash" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"active" boolean NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_keys" (
	"shop_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "used_keys_once" UNIQUE("shop_id","key")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"start_at" timestamptz NOT NULL,
	"duration_min" integer NOT NULL,
	"status" "booking_status" NOT NULL,
	"offer_id" uuid,
	"offer_pct" integer,
	"offer_service_id" uuid,
	"updated_by" uuid,
	"change_id" text NOT NULL,
	"changed_at" timestamptz NOT NULL,
	"done_stamp" boolean NOT NULL,
	"payments" jsonb NOT NULL,
	CONSTRAINT "bookings_stamp" CHECK ("bookings"."status" = 'done' or not "bookings"."done_stamp")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"code" text NOT NULL,
	"offer_id" uuid,
	"offer_pct" integer,
	"offer_service_id" uuid,
	"issued_at" timestamptz NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"redeemed_at" timestamptz,
	"spent_on" uuid,
	CONSTRAINT "codes_one_per_offer" UNIQUE("offer_id","member_id"),
	CONSTRAINT "codes_digits" CHECK ("codes"."code" ~ '^[0-9]{4}$')
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"title" text NOT NULL,
	"service_id" uuid,
	"discount_pct" integer NOT NULL,
	"slot_times" jsonb NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"status" "offer_status" NOT NULL,
	"archived" boolean NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "offers_discount" CHECK ("offers"."discount_pct" between 1 and 90)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"member_name" text NOT NULL,
	"pet_id" uuid,
	"pet_name" text,
	"service_id" uuid,
	"product_id" uuid,
	"item_name" text NOT NULL,
	"booking_id" uuid,
	"quantity" integer NOT NULL,
	"pack_days" integer,
	"unit_price_cents" integer NOT NULL,
	"discount_pct" integer NOT NULL,
	"reason" "price_reason" NOT NULL,
	"offer_id" uuid,
	"code_id" uuid,
	"total_cents" bigint NOT NULL,
	"charged_cents" bigint NOT NULL,
	"check" text,
	"earns_stamp" boolean NOT NULL,
	"reminds" "reminder_kind",
	"staff_id" uuid NOT NULL,
	"created_at" timestamptz NOT NULL,
	"voided_at" timestamptz,
	"voided_by" uuid,
	CONSTRAINT "purchases_one_item" CHECK (("purchases"."service_id" is null) <> ("purchases"."product_id" is null)),
	CONSTRAINT "purchases_quantity" CHECK ("purchases"."quantity" = 1 or ("purchases"."quantity" > 1 and "purchases"."service_id" is null)),
	CONSTRAINT "purchases_money" CHECK (least("purchases"."unit_price_cents", "purchases"."total_cents", "purchases"."charged_cents") >= 0),
	CONSTRAINT "purchases_discount" CHECK ("purchases"."discount_pct" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"kind" "reminder_kind" NOT NULL,
	"source_id" uuid NOT NULL,
	"due_at" timestamptz NOT NULL,
	"held_until" timestamptz,
	"claimed_until" timestamptz,
	"sent_at" timestamptz,
	CONSTRAINT "reminders_one_per_source" UNIQUE("pet_id","shop_id","kind","source_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_links" ADD CONSTRAINT "phone_links_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_links" ADD CONSTRAINT "phone_links_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_links" ADD CONSTRAINT "phone_links_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_entries" ADD CONSTRAINT "stamp_entries_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_entries" ADD CONSTRAINT "stamp_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_entries" ADD CONSTRAINT "stamp_entries_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD CONSTRAINT "clinical_notes_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD CONSTRAINT "clinical_notes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD CONSTRAINT "clinical_notes_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinical_notes" ADD CONSTRAINT "clinical_notes_corrects_clinical_notes_id_fk" FOREIGN KEY ("corrects") REFERENCES "public"."clinical_notes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_events" ADD CONSTRAINT "custody_events_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_events" ADD CONSTRAINT "custody_events_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_events" ADD CONSTRAINT "custody_events_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_keys" ADD CONSTRAINT "used_keys_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_offer_service_id_services_id_fk" FOREIGN KEY ("offer_service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_updated_by_staff_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_offer_service_id_services_id_fk" FOREIGN KEY ("offer_service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_code_id_codes_id_fk" FOREIGN KEY ("code_id") REFERENCES "public"."codes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_voided_by_staff_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_shop_id_last_seen_at_id_index" ON "memberships" USING btree ("shop_id","last_seen_at","id");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_revision_index" ON "memberships" USING btree ("shop_id","revision");--> statement-breakpoint
CREATE INDEX "memberships_search" ON "memberships" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "pets_member_id_index" ON "pets" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "phone_links_member_id_index" ON "phone_links" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "stamp_entries_member_id_shop_id_revision_index" ON "stamp_entries" USING btree ("member_id","shop_id","revision");--> statement-breakpoint
CREATE INDEX "stamp_entries_staff_id_index" ON "stamp_entries" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "clinical_notes_pet_id_shop_id_revision_index" ON "clinical_notes" USING btree ("pet_id","shop_id","revision");--> statement-breakpoint
CREATE INDEX "custody_events_pet_id_shop_id_revision_index" ON "custody_events" USING btree ("pet_id","shop_id","revision");--> statement-breakpoint
CREATE INDEX "permissions_shop_id_last_custody_index" ON "permissions" USING btree ("shop_id","last_custody");--> statement-breakpoint
CREATE INDEX "products_shop_id_index" ON "products" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "services_shop_id_index" ON "services" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "staff_shop_id_index" ON "staff" USING btree ("shop_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_per_slot" ON "bookings" USING btree ("service_id","start_at") WHERE "bookings"."status" in ('booked', 'done');--> statement-breakpoint
CREATE INDEX "bookings_shop_id_start_at_index" ON "bookings" USING btree ("shop_id","start_at");--> statement-breakpoint
CREATE INDEX "bookings_member_id_shop_id_start_at_index" ON "bookings" USING btree ("member_id","shop_id","start_at");--> statement-breakpoint
CREATE INDEX "bookings_service_id_index" ON "bookings" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "bookings_updated_by_index" ON "bookings" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "bookings_offer_id_index" ON "bookings" USING btree ("offer_id") WHERE "bookings"."offer_id" is not null;--> statement-breakpoint
CREATE INDEX "codes_shop_id_code_expires_at_index" ON "codes" USING btree ("shop_id","code","expires_at");--> statement-breakpoint
CREATE INDEX "codes_member_id_shop_id_expires_at_index" ON "codes" USING btree ("member_id","shop_id","expires_at");--> statement-breakpoint
CREATE INDEX "offers_shop_id_expires_at_index" ON "offers" USING btree ("shop_id","expires_at");--> statement-breakpoint
CREATE INDEX "purchases_shop_id_created_at_index" ON "purchases" USING btree ("shop_id","created_at");--> statement-breakpoint
CREATE INDEX "purchases_member_id_shop_id_created_at_index" ON "purchases" USING btree ("member_id","shop_id","created_at");--> statement-breakpoint
CREATE INDEX "purchases_product_id_index" ON "purchases" USING btree ("product_id") WHERE "purchases"."product_id" is not null;--> statement-breakpoint
CREATE INDEX "purchases_service_id_index" ON "purchases" USING btree ("service_id") WHERE "purchases"."service_id" is not null;--> statement-breakpoint
CREATE INDEX "purchases_offer_id_index" ON "purchases" USING btree ("offer_id") WHERE "purchases"."offer_id" is not null;--> statement-breakpoint
CREATE INDEX "purchases_staff_id_index" ON "purchases" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "purchases_voided_by_index" ON "purchases" USING btree ("voided_by") WHERE "purchases"."voided_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_one_pending" ON "reminders" USING btree ("member_id","shop_id","pet_id","kind") WHERE "reminders"."sent_at" is null;--> statement-breakpoint
CREATE INDEX "reminders_shop_id_due_at_index" ON "reminders" USING btree ("shop_id","due_at") WHERE "reminders"."sent_at" is null;