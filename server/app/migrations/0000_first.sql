CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"spent" integer NOT NULL,
	"renews_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"locale" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"locale" text NOT NULL,
	"urgent_mail_on" boolean DEFAULT true NOT NULL,
	"apple_subject" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email"),
	CONSTRAINT "users_apple_subject" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"event_id" uuid,
	"document_id" uuid,
	"field" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"changed_by" uuid,
	"changed_by_name" text,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"edit_id" text NOT NULL,
	"event_title" text,
	"event_date" date NOT NULL,
	"event_type" text,
	"position" integer NOT NULL,
	CONSTRAINT "changes_tour_id_changed_at_position_pk" PRIMARY KEY("tour_id","changed_at","position")
);
--> statement-breakpoint
CREATE TABLE "urgent_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"news" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tour_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	"role" text NOT NULL,
	"email" text,
	"invitee_id" uuid,
	"made_by" uuid,
	"made_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"taken_by" uuid,
	CONSTRAINT "invites_code" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "location_shares" (
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "location_shares_tour_id_user_id_pk" PRIMARY KEY("tour_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_email" text,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"former_ids" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"seen_changed_at" timestamp (3) with time zone NOT NULL,
	"known_entries" integer NOT NULL,
	"concerned_at" timestamp (3) with time zone NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_user_id_tour_id_pk" PRIMARY KEY("user_id","tour_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tour_id" uuid NOT NULL,
	"event_id" uuid,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"storage_path" text NOT NULL,
	"preview_path" text,
	"for_user_id" uuid,
	"extracted" jsonb,
	"upload_id" text,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_connections" (
	"tour_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"connected_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_connections_tour_id_user_id_event_id_pk" PRIMARY KEY("tour_id","user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"leg_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"start_local" text,
	"timezone" text NOT NULL,
	"end_local" text,
	"end_timezone" text,
	"location_name" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"destination_name" text,
	"destination_address" text,
	"destination_lat" double precision,
	"destination_lng" double precision,
	"carrier" text,
	"flight_number" text,
	"notes" text,
	"unconfirmed_fields" jsonb NOT NULL,
	"connected_user_ids" jsonb NOT NULL,
	"flight_status" jsonb,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"flight_key" text,
	"stamps" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_id_tour_id_pk" PRIMARY KEY("id","tour_id")
);
--> statement-breakpoint
CREATE TABLE "flight_reports" (
	"flight_key" text NOT NULL,
	"tour_id" uuid,
	"flight" jsonb NOT NULL,
	"news_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flight_reports_source" UNIQUE NULLS NOT DISTINCT("flight_key","tour_id")
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"file_name" text NOT NULL,
	"source_path" text,
	"pages_read" integer DEFAULT 0 NOT NULL,
	"page_count" integer,
	"draft" jsonb,
	"error" text,
	"tour_id" uuid,
	"run" integer DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"legacy" jsonb,
	"premium" jsonb
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"path" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legs" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"city" text NOT NULL,
	"country_code" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"timezone" text NOT NULL,
	"sort_index" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "legs_id_tour_id_pk" PRIMARY KEY("id","tour_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tombstones_id_tour_id_pk" PRIMARY KEY("id","tour_id")
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"default_timezone" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"start_date" date,
	"end_date" date,
	"member_count" integer NOT NULL,
	"entry_count" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"cursor" timestamp (3) with time zone NOT NULL,
	"parts_changed_at" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "writes" (
	"cursor" timestamp (3) with time zone NOT NULL,
	"tour_id" uuid NOT NULL,
	"user_id" uuid,
	"edit_id" text,
	"conflicts" jsonb NOT NULL,
	CONSTRAINT "writes_tour_id_cursor_pk" PRIMARY KEY("tour_id","cursor"),
	CONSTRAINT "writes_edit" UNIQUE("edit_id","user_id","tour_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "urgent_notices" ADD CONSTRAINT "urgent_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "urgent_notices" ADD CONSTRAINT "urgent_notices_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_made_by_users_id_fk" FOREIGN KEY ("made_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_taken_by_users_id_fk" FOREIGN KEY ("taken_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_connections" ADD CONSTRAINT "event_connections_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_reports" ADD CONSTRAINT "flight_reports_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legs" ADD CONSTRAINT "legs_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writes" ADD CONSTRAINT "writes_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "changes_event" ON "changes" USING btree ("event_id","changed_at");--> statement-breakpoint
CREATE INDEX "urgent_notices_user" ON "urgent_notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "urgent_notices_due" ON "urgent_notices" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "invites_tour" ON "invites" USING btree ("tour_id");--> statement-breakpoint
CREATE INDEX "memberships_tour" ON "memberships" USING btree ("tour_id");--> statement-breakpoint
CREATE INDEX "documents_tour_id_changed_at_index" ON "documents" USING btree ("tour_id","changed_at");--> statement-breakpoint
CREATE INDEX "documents_tour_id_event_id_index" ON "documents" USING btree ("tour_id","event_id");--> statement-breakpoint
CREATE INDEX "events_changed" ON "events" USING btree ("tour_id","changed_at");--> statement-breakpoint
CREATE INDEX "events_flight" ON "events" USING btree ("flight_key") WHERE "events"."flight_key" is not null;--> statement-breakpoint
CREATE INDEX "import_jobs_user_id_index" ON "import_jobs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "legs_changed" ON "legs" USING btree ("tour_id","changed_at");--> statement-breakpoint
CREATE INDEX "tombstones_changed" ON "tombstones" USING btree ("tour_id","changed_at");--> statement-breakpoint
CREATE INDEX "tours_owner" ON "tours" USING btree ("owner_id");