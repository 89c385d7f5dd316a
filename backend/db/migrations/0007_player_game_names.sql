ALTER TABLE "players" ADD COLUMN "game_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "game_name_terms" text DEFAULT '' NOT NULL;