CREATE SEQUENCE "public"."league_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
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
	"standings_gameweek" integer,
	"settled_gameweek" integer,
	"processed_waiver_gameweek" integer,
	"summary" json NOT NULL,
	"squads" json NOT NULL,
	"locked_player_ids" integer[] NOT NULL,
	"standings" json NOT NULL,
	"matches_by_gameweek" jsonb NOT NULL,
	"transactions" json,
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
ALTER TABLE "lineups" ADD CONSTRAINT "lineups_season_league_id_leagues_season_league_id_fk" FOREIGN KEY ("season","league_id") REFERENCES "public"."leagues"("season","league_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feed_events_pending_index" ON "feed_events" USING btree ("id") WHERE "feed_events"."processed_at" is null;--> statement-breakpoint
CREATE INDEX "team_index_league_index" ON "team_index" USING btree ("season","league_id");--> statement-breakpoint
CREATE INDEX "team_index_prefix_index" ON "team_index" USING btree ("season","team_key");--> statement-breakpoint
CREATE INDEX "team_index_trigram_index" ON "team_index" USING gin ("team_key" gin_trgm_ops,"league_key" gin_trgm_ops);