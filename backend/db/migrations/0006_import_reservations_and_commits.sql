CREATE TABLE "import_reservations" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"is_started" boolean NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "import_reservations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "library_commits" (
	"user_id" uuid NOT NULL,
	"first_change_number" bigint NOT NULL,
	"committed_at" bigint NOT NULL,
	"expires_at" bigint,
	CONSTRAINT "library_commits_user_id_first_change_number_pk" PRIMARY KEY("user_id","first_change_number")
);
--> statement-breakpoint
ALTER TABLE "libraries" ADD COLUMN "committed_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "import_reservations" ADD CONSTRAINT "import_reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_commits" ADD CONSTRAINT "library_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "library_commits_expiry" ON "library_commits" USING btree ("expires_at") WHERE "library_commits"."expires_at" is not null;