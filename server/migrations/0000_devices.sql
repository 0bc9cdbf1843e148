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
	"link" text NOT NULL,
	"is_silent" boolean NOT NULL,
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
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_links" ADD CONSTRAINT "team_links_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "alert_log_pending_index" ON "alert_log" USING btree ("priority","next_attempt_at") WHERE "alert_log"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "alert_log_age_index" ON "alert_log" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "devices_profile_index" ON "devices" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "team_links_league_index" ON "team_links" USING btree ("season","league_id");--> statement-breakpoint
CREATE INDEX "watch_items_league_index" ON "watch_items" USING btree ("season","league_id");