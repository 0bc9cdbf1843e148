CREATE SEQUENCE "public"."league_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_profile_id_unique" UNIQUE("profile_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"device_id" uuid,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"is_consumed" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_log" (
	"device_id" uuid NOT NULL,
	"dedupe_key" varchar(64) NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alert_log_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"player_ids" integer[] NOT NULL,
	"is_about_opponent" boolean DEFAULT false NOT NULL,
	"link" text NOT NULL,
	"is_silent" boolean NOT NULL,
	"was_pushed" boolean DEFAULT false NOT NULL,
	"priority" smallint NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"next_attempt_at" timestamp with time zone,
	"sent_at" timestamp with time zone,
	CONSTRAINT "alert_log_device_id_dedupe_key_pk" PRIMARY KEY("device_id","dedupe_key")
);
--> statement-breakpoint
CREATE TABLE "device_sockets" (
	"device_id" uuid NOT NULL,
	"socket_id" uuid NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_sockets_device_id_socket_id_pk" PRIMARY KEY("device_id","socket_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"secret_hash" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"session_id" uuid,
	"platform" text NOT NULL,
	"push_token" text,
	"push_environment" text DEFAULT 'production' NOT NULL,
	"is_push_token_disabled" boolean DEFAULT false NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"active_entry_id" integer,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_secret_hash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "league_syncs" (
	"season" integer NOT NULL,
	"league_id" integer NOT NULL,
	"completed_phase_key" text,
	"failed_at" timestamp with time zone,
	CONSTRAINT "league_syncs_season_league_id_pk" PRIMARY KEY("season","league_id")
);
--> statement-breakpoint
CREATE TABLE "leagues" (
	"season" integer NOT NULL,
	"league_id" integer NOT NULL,
	"version" bigint NOT NULL,
	"read_at" timestamp with time zone NOT NULL,
	"read_phase_key" text NOT NULL,
	"read_season_version" integer DEFAULT 0 NOT NULL,
	"standings_gameweek" integer,
	"settled_gameweek" integer,
	"processed_waiver_gameweek" integer,
	"summary" json NOT NULL,
	"squads" json NOT NULL,
	"locked_player_ids" integer[] NOT NULL,
	"standings" json NOT NULL,
	"matches_by_gameweek" jsonb NOT NULL,
	"transactions" jsonb,
	"trades" json NOT NULL,
	CONSTRAINT "leagues_season_league_id_pk" PRIMARY KEY("season","league_id")
);
--> statement-breakpoint
CREATE TABLE "lineups" (
	"season" integer NOT NULL,
	"league_id" integer NOT NULL,
	"gameweek" integer NOT NULL,
	"entry_id" integer NOT NULL,
	"player_ids" integer[] NOT NULL,
	"official_subs" json,
	CONSTRAINT "lineups_season_league_id_gameweek_entry_id_pk" PRIMARY KEY("season","league_id","gameweek","entry_id")
);
--> statement-breakpoint
CREATE TABLE "live_card_settings" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"push_to_start_token" text,
	"are_activities_enabled" boolean NOT NULL,
	"are_frequent_pushes_enabled" boolean NOT NULL,
	CONSTRAINT "live_card_settings_token_unique" UNIQUE("push_to_start_token")
);
--> statement-breakpoint
CREATE TABLE "live_cards" (
	"device_id" uuid NOT NULL,
	"window_id" text NOT NULL,
	"state" text NOT NULL,
	"update_token" text,
	"last_push" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "live_cards_device_id_window_id_pk" PRIMARY KEY("device_id","window_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"prefs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_links" (
	"profile_id" uuid NOT NULL,
	"season" integer NOT NULL,
	"entry_id" integer NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "team_links_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"team_name" text NOT NULL,
	"league_id" integer NOT NULL,
	"league_name" text NOT NULL,
	"scoring" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "team_links_profile_id_season_entry_id_pk" PRIMARY KEY("profile_id","season","entry_id")
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"profile_id" uuid NOT NULL,
	"season" integer NOT NULL,
	"league_id" integer NOT NULL,
	"player_id" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "watch_items_profile_id_season_league_id_player_id_pk" PRIMARY KEY("profile_id","season","league_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "reminder_runs" (
	"deadline_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"league_id" integer NOT NULL,
	"input_hash" text NOT NULL,
	CONSTRAINT "reminder_runs_deadline_at_kind_league_id_pk" PRIMARY KEY("deadline_at","kind","league_id")
);
--> statement-breakpoint
CREATE TABLE "feed_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "feed_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"season" integer NOT NULL,
	"season_version" integer NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"event" jsonb NOT NULL,
	"resume_after_league_id" integer DEFAULT 0 NOT NULL,
	"processed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "feed_request_grants" (
	"granted_at" timestamp with time zone NOT NULL,
	"priority" text NOT NULL,
	"request_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gameweek_stats" (
	"season" integer NOT NULL,
	"gameweek" integer NOT NULL,
	"version" integer NOT NULL,
	"is_settled" boolean NOT NULL,
	"fixtures" json NOT NULL,
	"player_stats" json NOT NULL,
	CONSTRAINT "gameweek_stats_season_gameweek_pk" PRIMARY KEY("season","gameweek")
);
--> statement-breakpoint
CREATE TABLE "live_observations" (
	"season" integer NOT NULL,
	"gameweek" integer NOT NULL,
	"version" integer NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"fixtures" json NOT NULL,
	"changed_player_stats" json NOT NULL,
	CONSTRAINT "live_observations_season_gameweek_version_pk" PRIMARY KEY("season","gameweek","version")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"season" integer PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"status" json NOT NULL,
	"poll_state" json NOT NULL,
	"catalog" json NOT NULL,
	"catalog_version" integer NOT NULL,
	"schedule" json NOT NULL,
	"schedule_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_index" (
	"season" integer NOT NULL,
	"entry_id" integer NOT NULL,
	"team_name" text NOT NULL,
	"manager_name" text NOT NULL,
	"league_id" integer NOT NULL,
	"league_name" text NOT NULL,
	"scoring" text NOT NULL,
	"team_key" text COLLATE "C" NOT NULL,
	"league_key" text COLLATE "C" NOT NULL,
	CONSTRAINT "team_index_season_entry_id_pk" PRIMARY KEY("season","entry_id")
);
--> statement-breakpoint
CREATE TABLE "team_index_cursors" (
	"season" integer PRIMARY KEY NOT NULL,
	"next_league_id" integer NOT NULL,
	"failure_count" integer NOT NULL,
	"pass_completed_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_season_league_id_leagues_season_league_id_fk" FOREIGN KEY ("season","league_id") REFERENCES "public"."leagues"("season","league_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_card_settings" ADD CONSTRAINT "live_card_settings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_cards" ADD CONSTRAINT "live_cards_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_links" ADD CONSTRAINT "team_links_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "alert_log_pending_index" ON "alert_log" USING btree ("priority","next_attempt_at") WHERE "alert_log"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "alert_log_age_index" ON "alert_log" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "devices_profile_index" ON "devices" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "team_links_league_index" ON "team_links" USING btree ("season","league_id");--> statement-breakpoint
CREATE INDEX "watch_items_league_index" ON "watch_items" USING btree ("season","league_id");--> statement-breakpoint
CREATE INDEX "feed_events_pending_index" ON "feed_events" USING btree ("id") WHERE "feed_events"."processed_at" is null;--> statement-breakpoint
CREATE INDEX "team_index_league_index" ON "team_index" USING btree ("season","league_id");--> statement-breakpoint
CREATE INDEX "team_index_prefix_index" ON "team_index" USING btree ("season","team_key");--> statement-breakpoint
CREATE INDEX "team_index_trigram_index" ON "team_index" USING gin ("team_key" gin_trgm_ops,"league_key" gin_trgm_ops);