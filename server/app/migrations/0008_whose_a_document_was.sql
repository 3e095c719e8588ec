ALTER TABLE "documents" ADD COLUMN "former_traveller_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "former_flight_number" text;