CREATE TABLE "analytics_counts" (
	"utc_date" date NOT NULL,
	"event" text NOT NULL,
	"event_count" bigint NOT NULL,
	CONSTRAINT "analytics_counts_utc_date_event_pk" PRIMARY KEY("utc_date","event")
);
--> statement-breakpoint
CREATE TABLE "coach_usage" (
	"user_id" uuid NOT NULL,
	"utc_date" date NOT NULL,
	"question_count" integer NOT NULL,
	CONSTRAINT "coach_usage_user_id_utc_date_pk" PRIMARY KEY("user_id","utc_date")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"expires_at" bigint,
	CONSTRAINT "entitlements_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"data" jsonb,
	CONSTRAINT "records_user_id_entity_id_pk" PRIMARY KEY("user_id","entity","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_id_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text NOT NULL,
	"created_at" bigint NOT NULL,
	"age_confirmed" boolean NOT NULL,
	"disclaimer_accepted_at" bigint NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_google_sub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
ALTER TABLE "coach_usage" ADD CONSTRAINT "coach_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "records_user_id_version_index" ON "records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "used_id_tokens_expires_at_index" ON "used_id_tokens" USING btree ("expires_at");