CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamptz NOT NULL,
	"added" integer NOT NULL,
	"undone" boolean NOT NULL
);--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "imported_bath_at" timestamptz;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "import_id" uuid;--> statement-breakpoint
CREATE INDEX "imports_shop_id_at_index" ON "imports" USING btree ("shop_id","at");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_merged_into_index" ON "memberships" USING btree ("shop_id","merged_into") WHERE "memberships"."merged_into" is not null;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;
