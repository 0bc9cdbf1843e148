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
ALTER TABLE "live_card_settings" ADD CONSTRAINT "live_card_settings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_cards" ADD CONSTRAINT "live_cards_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;