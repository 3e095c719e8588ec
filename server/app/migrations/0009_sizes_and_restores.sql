CREATE TABLE "restores" (
	"restored_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"backup_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "source_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tours" ADD COLUMN "size_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Close to each record's bytes as JSON. The number makes up for the spaces and underscores of a row as text.
UPDATE "tours" SET "size_bytes" = (
	SELECT coalesce(sum(octet_length((to_jsonb(e) - '{stamps,flight_key,flight_status,updated_by,changed_at}'::text[])::text) - 45), 0)
	FROM "events" e WHERE e."tour_id" = "tours"."id"
) + (
	SELECT coalesce(sum(octet_length((to_jsonb(d) - '{preview_path,upload_id,uploaded_by,event_id,changed_at}'::text[])::text)), 0)
	FROM "documents" d WHERE d."tour_id" = "tours"."id"
);
