CREATE TABLE "channels" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"number" integer NOT NULL,
	"group" text,
	"logo" text,
	"guide_id" text,
	"guide_shift_min" integer DEFAULT 0 NOT NULL,
	"feed_url" text NOT NULL,
	"feed_headers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"feed_mode" text DEFAULT 'copy' NOT NULL,
	"timeshift_hours" smallint DEFAULT 3 NOT NULL,
	"restart_allowed" boolean DEFAULT true NOT NULL,
	"allowed_home" boolean DEFAULT true NOT NULL,
	"allowed_away" boolean DEFAULT false NOT NULL,
	"home_only" boolean DEFAULT true NOT NULL,
	CONSTRAINT "one_away_rule" CHECK (not ("channels"."allowed_away" and "channels"."home_only"))
);
--> statement-breakpoint
CREATE TABLE "household_networks" (
	"household_id" text COLLATE "C" NOT NULL,
	"network" "cidr" NOT NULL,
	CONSTRAINT "household_networks_household_id_network_pk" PRIMARY KEY("household_id","network")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"equipment" text DEFAULT 'printed-logo' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "households_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"channel_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"synopsis" text DEFAULT '' NOT NULL,
	"episode_title" text,
	"season" integer,
	"episode" integer,
	"category" text,
	"series_id" text COLLATE "C",
	"episode_key" text,
	"restart_blocked" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "household_networks" ADD CONSTRAINT "household_networks_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "programs_channel_id_end_index" ON "programs" USING btree ("channel_id","end");--> statement-breakpoint
CREATE INDEX "programs_series_id_start_index" ON "programs" USING btree ("series_id","start");