CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "apple_refresh_token" text;--> statement-breakpoint
ALTER TABLE "location_shares" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_user" ON "ended_sessions" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Of an account's shares, the one that moved last stays.
DELETE FROM "location_shares" older USING "location_shares" newer WHERE older."user_id" = newer."user_id" AND (older."updated_at", older."tour_id") < (newer."updated_at", newer."tour_id");--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_user" UNIQUE("user_id");--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "switched_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "has_left" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "restorables" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record" jsonb,
	"restored_as" uuid,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	"promoter_ids" jsonb NOT NULL,
	"document_ids" jsonb NOT NULL,
	CONSTRAINT "restorables_tour_id_id_pk" PRIMARY KEY("tour_id","id")
);
--> statement-breakpoint
ALTER TABLE "changes" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "changes" ADD COLUMN "tell_promoters" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "changes" ADD COLUMN "restored_from" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "writes" ADD COLUMN "results" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "restorables" ADD CONSTRAINT "restorables_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "changes_cancelled" ON "changes" USING btree ("tour_id","changed_at") WHERE "changes"."field" = 'cancelled';--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "local_address" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "destination_local_address" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact_name" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact_phone" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "job" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ticket_name" text;--> statement-breakpoint
ALTER TABLE "changes" ADD COLUMN "also_replaced" jsonb;--> statement-breakpoint
CREATE TABLE "parties" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"name" text NOT NULL,
	"user_ids" jsonb NOT NULL,
	"stamps" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "parties_id_tour_id_pk" PRIMARY KEY("id","tour_id")
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "party_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "party_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "parties" ADD CONSTRAINT "parties_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "parties_changed" ON "parties" USING btree ("tour_id","changed_at");--> statement-breakpoint
CREATE TABLE "calendar_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "calendar_links_token" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "seen_events" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "former_traveller_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "former_flight_number" text;--> statement-breakpoint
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
