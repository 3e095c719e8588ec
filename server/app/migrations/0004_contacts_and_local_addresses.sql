ALTER TABLE "events" ADD COLUMN "local_address" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "destination_local_address" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact_name" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact_phone" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "job" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ticket_name" text;