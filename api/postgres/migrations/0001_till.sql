ALTER TABLE "reminders" ADD COLUMN "item_name" text;--> statement-breakpoint
UPDATE "reminders" r SET "item_name" = p."item_name" FROM "purchases" p WHERE r."kind" = 'food' AND p."id" = r."source_id";
