ALTER TABLE "memberships" ADD COLUMN "switched_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "has_left" boolean DEFAULT false NOT NULL;