ALTER TABLE "shops" ADD COLUMN "clock" integer;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "weight_unit" text;
