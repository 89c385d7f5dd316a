CREATE TABLE "intact_syzygy_files" (
	"file_name" text PRIMARY KEY NOT NULL,
	"size" bigint NOT NULL,
	"page_checksums" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "damaged_syzygy_files" ADD COLUMN "changed_at" timestamp (3) with time zone;