CREATE TABLE "attempts" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"user_id" text COLLATE "C" NOT NULL,
	"purpose" text NOT NULL,
	"digest" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C",
	"issued_serial" integer DEFAULT 1 NOT NULL,
	"traded_serial" integer,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"household_id" text COLLATE "C" NOT NULL,
	"username" text COLLATE "C" NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"pin_hash" text,
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"entitlement_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"title_name" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"charged_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_charge_per_entitlement" UNIQUE("entitlement_id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"household_id" text COLLATE "C" NOT NULL,
	"title_id" text COLLATE "C" NOT NULL,
	"type" text NOT NULL,
	"acquired_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"categories" text[] NOT NULL,
	"category_keys" text[] NOT NULL,
	"synopsis" text NOT NULL,
	"year" smallint,
	"age_limit" smallint,
	"directors" text[] NOT NULL,
	"cast" text[] NOT NULL,
	"poster" text,
	"backdrop" text,
	"video_id" text COLLATE "C",
	"duration_min" integer NOT NULL,
	"season_count" smallint DEFAULT 0 NOT NULL,
	"rent_price" bigint,
	"buy_price" bigint,
	"currency" text NOT NULL,
	"series_id" text COLLATE "C",
	"season" smallint,
	"episode" smallint,
	"featured" boolean NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"listed" boolean GENERATED ALWAYS AS (not withdrawn and (kind = 'movie' or season_count > 0)) STORED NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "titles_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"duration_sec" integer NOT NULL,
	"downloads" jsonb NOT NULL,
	"unused_since" timestamp (3) with time zone
);
--> statement-breakpoint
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
	"listed_name" text,
	"listed_guide_id" text,
	"logo_source" text,
	"pinned" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "one_away_rule" CHECK (not ("channels"."allowed_away" and "channels"."home_only"))
);
--> statement-breakpoint
CREATE TABLE "household_networks" (
	"household_id" text COLLATE "C" NOT NULL,
	"network" "cidr" NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "household_networks_household_id_network_pk" PRIMARY KEY("household_id","network")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"reference" text COLLATE "C" NOT NULL,
	"equipment" text DEFAULT 'printed-logo' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "households_reference_unique" UNIQUE("reference"),
	CONSTRAINT "households_revision_unique" UNIQUE("revision")
);
--> statement-breakpoint
CREATE TABLE "guide_edition" (
	"key" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"edition" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_source" (
	"key" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"location" text NOT NULL,
	"zone" text,
	"language" text,
	"logos" boolean NOT NULL,
	"every_hours" integer NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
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
	"folded_title" text DEFAULT '' NOT NULL,
	"content_id" text,
	"restart_blocked" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renamed_series" (
	"derived_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"series_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"report" jsonb,
	"failure" text
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"channel_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"node_id" text COLLATE "C",
	"term" integer DEFAULT 0 NOT NULL,
	"master" text,
	"tracks" text[] DEFAULT '{}' NOT NULL,
	"fault" text,
	"sequence_shift" bigint DEFAULT 0 NOT NULL,
	"discontinuity_shift" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "origin_nodes" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "segment_runs" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"channel_id" text COLLATE "C" NOT NULL,
	"track" text COLLATE "C" NOT NULL,
	"first_sequence" bigint NOT NULL,
	"discontinuity" bigint NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint NOT NULL,
	"durations_ms" integer[] NOT NULL,
	"target_sec" integer NOT NULL,
	"init" text,
	"extension" text NOT NULL,
	"gap" boolean NOT NULL,
	"cursor" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_entitlement_id_entitlements_id_fk" FOREIGN KEY ("entitlement_id") REFERENCES "public"."entitlements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titles" ADD CONSTRAINT "titles_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titles" ADD CONSTRAINT "titles_series_id_titles_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_networks" ADD CONSTRAINT "household_networks_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_node_id_origin_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."origin_nodes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_end" ON "sign_ins" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "users_by_household" ON "users" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "charges_charged_at_id_index" ON "charges" USING btree ("charged_at","id");--> statement-breakpoint
CREATE INDEX "entitlements_household_id_title_id_index" ON "entitlements" USING btree ("household_id","title_id");--> statement-breakpoint
CREATE INDEX "titles_newest" ON "titles" USING btree ("year" DESC NULLS LAST,"arrival" DESC NULLS LAST) WHERE listed;--> statement-breakpoint
CREATE INDEX "titles_by_name" ON "titles" USING btree ("search_name","id") WHERE listed;--> statement-breakpoint
CREATE INDEX "titles_search" ON "titles" USING gin ("search_name" gin_trgm_ops) WHERE listed;--> statement-breakpoint
CREATE INDEX "titles_by_category" ON "titles" USING gin ("category_keys") WHERE listed;--> statement-breakpoint
CREATE INDEX "titles_episodes" ON "titles" USING btree ("series_id","season","episode");--> statement-breakpoint
CREATE INDEX "titles_video_id_index" ON "titles" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "household_networks_by_address" ON "household_networks" USING spgist ("network");--> statement-breakpoint
CREATE INDEX "programs_channel_id_end_start_index" ON "programs" USING btree ("channel_id","end","start");--> statement-breakpoint
CREATE INDEX "programs_series_id_start_index" ON "programs" USING btree ("series_id","start");--> statement-breakpoint
CREATE INDEX "segment_runs_in_order" ON "segment_runs" USING btree ("channel_id","track","first_sequence");