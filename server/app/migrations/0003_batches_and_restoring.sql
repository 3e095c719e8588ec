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
CREATE INDEX "changes_cancelled" ON "changes" USING btree ("tour_id","changed_at") WHERE "changes"."field" = 'cancelled';