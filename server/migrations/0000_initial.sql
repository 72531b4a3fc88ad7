CREATE TABLE "books" (
	"isbn13" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"author" text
);
--> statement-breakpoint
CREATE TABLE "chapter_suggestions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"source_id" uuid,
	"text" text NOT NULL,
	"last_used" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chapter_suggestions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"kind" text NOT NULL,
	"mime_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"duration_sec" double precision,
	"waveform" smallint[],
	"deleted_at" timestamp (3) with time zone,
	"storage_key" text NOT NULL,
	"released_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "mutations" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"applied_version" integer,
	"conflict_copy_id" uuid,
	CONSTRAINT "mutations_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"type" text NOT NULL,
	"title" text,
	"body" text NOT NULL,
	"media_id" uuid,
	"source_id" uuid,
	"speaker" text,
	"chapter" text,
	"page_reference" text,
	"specialty_ids" text[] NOT NULL,
	"science_ids" text[] NOT NULL,
	"ocr_used" boolean NOT NULL,
	"conflict_of_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sciences" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"specialty_id" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "sciences_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "series" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"note_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "series_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"kind" text,
	"author" text,
	"isbn" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sources_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"text_scale" double precision DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_timestamp" bigint NOT NULL,
	"last_change_timestamp" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "chapter_suggestions" ADD CONSTRAINT "chapter_suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutations" ADD CONSTRAINT "mutations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sciences" ADD CONSTRAINT "sciences_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chapter_suggestions_owner_id_change_timestamp_index" ON "chapter_suggestions" USING btree ("owner_id","change_timestamp") WHERE "chapter_suggestions"."change_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "media_owner_id_change_timestamp_index" ON "media" USING btree ("owner_id","change_timestamp") WHERE "media"."change_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "media_released_at_index" ON "media" USING btree ("released_at") WHERE "media"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "notes_owner_id_change_timestamp_index" ON "notes" USING btree ("owner_id","change_timestamp") WHERE "notes"."change_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "notes_owner_id_media_id_index" ON "notes" USING btree ("owner_id","media_id") WHERE "notes"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "notes_owner_id_source_id_index" ON "notes" USING btree ("owner_id","source_id") WHERE "notes"."source_id" is not null;--> statement-breakpoint
CREATE INDEX "sciences_owner_id_change_timestamp_index" ON "sciences" USING btree ("owner_id","change_timestamp") WHERE "sciences"."change_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "series_owner_id_change_timestamp_index" ON "series" USING btree ("owner_id","change_timestamp") WHERE "series"."change_timestamp" > 0;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sources_owner_id_change_timestamp_index" ON "sources" USING btree ("owner_id","change_timestamp") WHERE "sources"."change_timestamp" > 0;