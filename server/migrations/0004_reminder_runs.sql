CREATE TABLE "reminder_runs" (
	"deadline_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"league_id" integer NOT NULL,
	"input_hash" text NOT NULL,
	CONSTRAINT "reminder_runs_deadline_at_kind_league_id_pk" PRIMARY KEY("deadline_at","kind","league_id")
);
