CREATE TABLE "provider_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "provider_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt_issued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"period_end" timestamp (3) with time zone,
	"purchase_id" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"role" text DEFAULT 'player' NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"storage_used_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "broadcast_delayed_pushes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "broadcast_delayed_pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"round_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"entries" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadcast_evaluations" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "broadcast_evaluations_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"game_id" uuid NOT NULL,
	"ply" integer NOT NULL,
	"pass" smallint DEFAULT 0 NOT NULL,
	"eval_cp" integer,
	"mate" integer,
	"position_digest" text,
	"lease_expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "broadcast_games" (
	"id" uuid PRIMARY KEY NOT NULL,
	"round_id" uuid NOT NULL,
	"white_id" uuid NOT NULL,
	"black_id" uuid NOT NULL,
	"board_number" integer,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "broadcast_games_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"digest" text NOT NULL,
	"headers" json NOT NULL,
	"start_fen" text NOT NULL,
	"variant" text NOT NULL,
	"moves" json NOT NULL,
	"ply" integer NOT NULL,
	"fen" text NOT NULL,
	"result" text NOT NULL,
	"has_illegal_move" boolean NOT NULL,
	"revision" integer NOT NULL,
	"moved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "broadcast_players" (
	"id" uuid PRIMARY KEY NOT NULL,
	"broadcast_id" uuid NOT NULL,
	"first_round_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_keys" json NOT NULL,
	"fide_id" text,
	"title" text,
	"rating" integer,
	"team" text
);
--> statement-breakpoint
CREATE TABLE "broadcast_rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"broadcast_id" uuid NOT NULL,
	"name" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "broadcast_rounds_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text DEFAULT 'upcoming' NOT NULL,
	"sequence" integer DEFAULT 0 NOT NULL,
	"result_revision" integer DEFAULT 0 NOT NULL,
	"delayed_push_count" integer DEFAULT 0 NOT NULL,
	"pushed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organiser_id" uuid,
	"name" text NOT NULL,
	"location" text,
	"format" text DEFAULT 'swiss' NOT NULL,
	"speed" text DEFAULT 'classical' NOT NULL,
	"tie_breaks" text[],
	"delay_seconds" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cloud_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"worker_id" uuid,
	"state" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"stopped_at" timestamp (3) with time zone,
	"stop_reason" text,
	"billed_minutes" integer DEFAULT 0 NOT NULL,
	"rate_per_minute_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"max_minutes" integer NOT NULL,
	"limit_reason" text NOT NULL,
	"last_request_at" timestamp (3) with time zone NOT NULL,
	"last_heartbeat_at" timestamp (3) with time zone NOT NULL,
	"disconnected_at" timestamp (3) with time zone,
	"request" jsonb
);
--> statement-breakpoint
CREATE TABLE "engine_workers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slot_count" integer NOT NULL,
	"threads" integer NOT NULL,
	"hash_mb" integer NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "libraries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint DEFAULT 0 NOT NULL,
	"purged_change_number" bigint DEFAULT 0 NOT NULL,
	"next_index_entry" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "library_files" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"change_number" bigint NOT NULL,
	"field_times" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"deleted_at" bigint,
	"folder_id" text,
	"name" text NOT NULL,
	"repertoire_color" text,
	"game_count" integer NOT NULL,
	"size_bytes" bigint NOT NULL,
	CONSTRAINT "library_files_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "library_folders" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"change_number" bigint NOT NULL,
	"field_times" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"deleted_at" bigint,
	"parent_id" text,
	"name" text NOT NULL,
	CONSTRAINT "library_folders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "library_games" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"change_number" bigint NOT NULL,
	"field_times" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"deleted_at" bigint,
	"file_id" text,
	"sort_key" bigint NOT NULL,
	"conflict_of" text,
	"revision" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"writer_id" text,
	"writer_sequence" bigint,
	"index_entry" integer,
	"size_bytes" integer NOT NULL,
	"review" text,
	"pgn" text,
	CONSTRAINT "library_games_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "library_imports" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"reply" json NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "library_imports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "position_buckets" (
	"user_id" uuid NOT NULL,
	"bucket" smallint NOT NULL,
	"segment" integer NOT NULL,
	"postings" "bytea" NOT NULL,
	CONSTRAINT "position_buckets_user_id_bucket_segment_pk" PRIMARY KEY("user_id","bucket","segment")
);
--> statement-breakpoint
CREATE TABLE "position_entries" (
	"user_id" uuid NOT NULL,
	"entry" integer NOT NULL,
	"position_keys" "bytea" NOT NULL,
	CONSTRAINT "position_entries_user_id_entry_pk" PRIMARY KEY("user_id","entry")
);
--> statement-breakpoint
CREATE TABLE "master_events" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"site" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "master_games" (
	"id" integer PRIMARY KEY NOT NULL,
	"games" "bytea"[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "master_index" (
	"id" bigint PRIMARY KEY NOT NULL,
	"data" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "master_names" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"fide_id" integer,
	"game_count" integer NOT NULL,
	"peak_rating" integer
);
--> statement-breakpoint
CREATE TABLE "master_sources" (
	"name" text PRIMARY KEY NOT NULL,
	"game_count" integer NOT NULL,
	"first_id" integer NOT NULL,
	"last_id" integer NOT NULL,
	"game_ids" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offline_pack_chunks" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offline_pack_chunks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"data" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offline_packs" (
	"number" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offline_packs_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"built_at" timestamp (3) with time zone NOT NULL,
	"contents" jsonb NOT NULL,
	"player_digests" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "followed_players" (
	"user_id" uuid NOT NULL,
	"player_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "followed_players_user_id_player_id_pk" PRIMARY KEY("user_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "player_links" (
	"user_id" uuid,
	"player_id" text NOT NULL,
	"site" text NOT NULL,
	"handle" text NOT NULL,
	"lower_case_handle" text GENERATED ALWAYS AS (lower(handle)) STORED,
	CONSTRAINT "player_links_unique" UNIQUE NULLS NOT DISTINCT("player_id","user_id","site","lower_case_handle")
);
--> statement-breakpoint
CREATE TABLE "player_name_keys" (
	"key" text NOT NULL,
	"strength" smallint NOT NULL,
	"search_terms" text NOT NULL,
	"player_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "player_names" (
	"name_id" integer PRIMARY KEY NOT NULL,
	"player_id" integer,
	"identity_keys" text[]
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"federation" text,
	"title" text,
	"womens_title" text,
	"birth_year" smallint,
	"standard_rating" smallint,
	"rapid_rating" smallint,
	"blitz_rating" smallint,
	"peak_game_rating" smallint,
	"game_count" integer DEFAULT 0 NOT NULL,
	"strength" smallint GENERATED ALWAYS AS (coalesce(standard_rating, rapid_rating, blitz_rating,
          CASE WHEN id < 0 AND peak_game_rating > 2400 THEN 2400 ELSE peak_game_rating END, 0)) STORED NOT NULL,
	"identity_key" text NOT NULL,
	"search_terms" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "puzzle_attempts" (
	"user_id" uuid NOT NULL,
	"puzzle_id" text NOT NULL,
	"solved" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "puzzle_attempts_user_id_puzzle_id_pk" PRIMARY KEY("user_id","puzzle_id")
);
--> statement-breakpoint
CREATE TABLE "puzzle_progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"rating" double precision NOT NULL,
	"deviation" double precision NOT NULL,
	"volatility" double precision NOT NULL,
	"attempt_count" integer NOT NULL,
	"solved_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "puzzles" (
	"id" text PRIMARY KEY NOT NULL,
	"previous_fen" text NOT NULL,
	"moves" text NOT NULL,
	"rating" smallint NOT NULL,
	"rating_deviation" smallint NOT NULL,
	"themes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_quotas" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"search_count" integer DEFAULT 0 NOT NULL,
	"prep_count" integer DEFAULT 0 NOT NULL,
	"db_query_count" integer DEFAULT 0 NOT NULL,
	"counted_keys" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "daily_quotas_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "damaged_syzygy_files" (
	"file_name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dtm_blocks" (
	"table_name" text NOT NULL,
	"block_index" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "dtm_blocks_table_name_block_index_pk" PRIMARY KEY("table_name","block_index")
);
--> statement-breakpoint
CREATE TABLE "dtm_tables" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_delayed_pushes" ADD CONSTRAINT "broadcast_delayed_pushes_round_id_broadcast_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."broadcast_rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_evaluations" ADD CONSTRAINT "broadcast_evaluations_game_id_broadcast_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."broadcast_games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_games" ADD CONSTRAINT "broadcast_games_round_id_broadcast_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."broadcast_rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_games" ADD CONSTRAINT "broadcast_games_white_id_broadcast_players_id_fk" FOREIGN KEY ("white_id") REFERENCES "public"."broadcast_players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_games" ADD CONSTRAINT "broadcast_games_black_id_broadcast_players_id_fk" FOREIGN KEY ("black_id") REFERENCES "public"."broadcast_players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_players" ADD CONSTRAINT "broadcast_players_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_rounds" ADD CONSTRAINT "broadcast_rounds_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cloud_sessions" ADD CONSTRAINT "cloud_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cloud_sessions" ADD CONSTRAINT "cloud_sessions_worker_id_engine_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."engine_workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "libraries" ADD CONSTRAINT "libraries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_files" ADD CONSTRAINT "library_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_folders" ADD CONSTRAINT "library_folders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_games" ADD CONSTRAINT "library_games_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_imports" ADD CONSTRAINT "library_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_buckets" ADD CONSTRAINT "position_buckets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_entries" ADD CONSTRAINT "position_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followed_players" ADD CONSTRAINT "followed_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_links" ADD CONSTRAINT "player_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "puzzle_attempts" ADD CONSTRAINT "puzzle_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "puzzle_progress" ADD CONSTRAINT "puzzle_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_quotas" ADD CONSTRAINT "daily_quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dtm_blocks" ADD CONSTRAINT "dtm_blocks_table_name_dtm_tables_name_fk" FOREIGN KEY ("table_name") REFERENCES "public"."dtm_tables"("name") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "provider_identities_user_index" ON "provider_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "broadcast_delayed_pushes_round_id_received_at_index" ON "broadcast_delayed_pushes" USING btree ("round_id","received_at");--> statement-breakpoint
CREATE UNIQUE INDEX "broadcast_evaluations_game_id_ply_index" ON "broadcast_evaluations" USING btree ("game_id","ply");--> statement-breakpoint
CREATE INDEX "broadcast_evaluations_position_digest_pass_index" ON "broadcast_evaluations" USING btree ("position_digest","pass");--> statement-breakpoint
CREATE INDEX "broadcast_evaluations_pending_index" ON "broadcast_evaluations" USING btree ("id") WHERE pass = 0;--> statement-breakpoint
CREATE INDEX "broadcast_games_round_id_index" ON "broadcast_games" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "broadcast_games_white_id_index" ON "broadcast_games" USING btree ("white_id");--> statement-breakpoint
CREATE INDEX "broadcast_games_black_id_index" ON "broadcast_games" USING btree ("black_id");--> statement-breakpoint
CREATE INDEX "broadcast_players_broadcast_id_index" ON "broadcast_players" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "broadcast_rounds_broadcast_id_index" ON "broadcast_rounds" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "broadcast_rounds_status_index" ON "broadcast_rounds" USING btree ("status");--> statement-breakpoint
CREATE INDEX "broadcasts_organiser_id_index" ON "broadcasts" USING btree ("organiser_id");--> statement-breakpoint
CREATE INDEX "cloud_sessions_user_index" ON "cloud_sessions" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "cloud_sessions_worker_index" ON "cloud_sessions" USING btree ("worker_id") WHERE worker_id IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "cloud_sessions_one_per_user_index" ON "cloud_sessions" USING btree ("user_id") WHERE state IN ('starting', 'running');--> statement-breakpoint
CREATE INDEX "library_files_changes" ON "library_files" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "library_files_tombstones" ON "library_files" USING btree ("deleted_at") WHERE "library_files"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "library_folders_changes" ON "library_folders" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "library_folders_tombstones" ON "library_folders" USING btree ("deleted_at") WHERE "library_folders"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "library_games_changes" ON "library_games" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "library_games_tombstones" ON "library_games" USING btree ("deleted_at") WHERE "library_games"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "library_games_by_file" ON "library_games" USING btree ("user_id","file_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "library_games_conflicts" ON "library_games" USING btree ("user_id","conflict_of") WHERE "library_games"."conflict_of" is not null;--> statement-breakpoint
CREATE INDEX "library_games_by_entry" ON "library_games" USING btree ("user_id","index_entry");--> statement-breakpoint
CREATE INDEX "master_events_name" ON "master_events" USING btree ("name");--> statement-breakpoint
CREATE INDEX "master_names_name" ON "master_names" USING btree ("name");--> statement-breakpoint
CREATE INDEX "player_links_user_id_index" ON "player_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "player_name_keys_all_index" ON "player_name_keys" USING btree ("key" text_pattern_ops,"strength","search_terms","player_id");--> statement-breakpoint
CREATE INDEX "player_name_keys_strong_index" ON "player_name_keys" USING btree ("key" text_pattern_ops,"strength","search_terms","player_id") WHERE strength >= 2200;--> statement-breakpoint
CREATE INDEX "player_name_keys_player_id_index" ON "player_name_keys" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "player_names_player_id_index" ON "player_names" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "player_names_identity_keys_index" ON "player_names" USING gin ("identity_keys");--> statement-breakpoint
CREATE INDEX "players_identity_key_index" ON "players" USING btree ("identity_key");--> statement-breakpoint
CREATE INDEX "players_federation_strength_id_index" ON "players" USING btree ("federation","strength","id");--> statement-breakpoint
CREATE INDEX "players_titled_index" ON "players" USING btree ("strength","id") WHERE title IS NOT NULL;--> statement-breakpoint
CREATE INDEX "puzzles_rating_index" ON "puzzles" USING btree ("rating");--> statement-breakpoint
CREATE INDEX "puzzles_mate_in1_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["mateIn1"]';--> statement-breakpoint
CREATE INDEX "puzzles_mate_in2_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["mateIn2"]';--> statement-breakpoint
CREATE INDEX "puzzles_mate_in3_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["mateIn3"]';--> statement-breakpoint
CREATE INDEX "puzzles_fork_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["fork"]';--> statement-breakpoint
CREATE INDEX "puzzles_pin_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["pin"]';--> statement-breakpoint
CREATE INDEX "puzzles_skewer_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["skewer"]';--> statement-breakpoint
CREATE INDEX "puzzles_discovered_attack_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["discoveredAttack"]';--> statement-breakpoint
CREATE INDEX "puzzles_sacrifice_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["sacrifice"]';--> statement-breakpoint
CREATE INDEX "puzzles_deflection_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["deflection"]';--> statement-breakpoint
CREATE INDEX "puzzles_hanging_piece_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["hangingPiece"]';--> statement-breakpoint
CREATE INDEX "puzzles_promotion_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["promotion"]';--> statement-breakpoint
CREATE INDEX "puzzles_defensive_move_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["defensiveMove"]';--> statement-breakpoint
CREATE INDEX "puzzles_opening_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["opening"]';--> statement-breakpoint
CREATE INDEX "puzzles_middlegame_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["middlegame"]';--> statement-breakpoint
CREATE INDEX "puzzles_endgame_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["endgame"]';--> statement-breakpoint
CREATE INDEX "puzzles_rook_endgame_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["rookEndgame"]';--> statement-breakpoint
CREATE INDEX "puzzles_pawn_endgame_index" ON "puzzles" USING btree ("rating") WHERE themes @> '["pawnEndgame"]';