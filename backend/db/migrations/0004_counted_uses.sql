CREATE TABLE "counted_uses" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "counted_uses_user_id_date_key_pk" PRIMARY KEY("user_id","date","key")
);
--> statement-breakpoint
ALTER TABLE "counted_uses" ADD CONSTRAINT "counted_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "counted_uses" SELECT "user_id", "date", unnest("counted_keys") FROM "daily_quotas";--> statement-breakpoint
ALTER TABLE "daily_quotas" DROP COLUMN "counted_keys";