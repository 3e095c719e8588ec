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
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_user" UNIQUE("user_id");