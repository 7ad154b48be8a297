CREATE TABLE "access_tokens" (
	"holder" text PRIMARY KEY NOT NULL,
	"sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"definition" json NOT NULL,
	"installing" boolean DEFAULT false NOT NULL,
	"update" json,
	"update_failure" json,
	"sealed_token" text,
	"token_refused" boolean DEFAULT false NOT NULL,
	"contact_fault" json,
	"probed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bundle_files" (
	"agent_id" text NOT NULL,
	"digest" text NOT NULL,
	"path" text NOT NULL,
	"executable" boolean NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "bundle_files_agent_id_digest_path_pk" PRIMARY KEY("agent_id","digest","path")
);
--> statement-breakpoint
CREATE TABLE "busy_agents" (
	"replica" text PRIMARY KEY NOT NULL,
	"agent_ids" text[] NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cancelled_calls" (
	"key" text NOT NULL,
	"at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "heartbeats" (
	"replica_id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"run_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_events" (
	"run_id" text NOT NULL,
	"last_seq" integer NOT NULL,
	"events" json NOT NULL,
	CONSTRAINT "run_events_run_id_last_seq_pk" PRIMARY KEY("run_id","last_seq")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"work" json NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"result" json,
	"started_at" bigint NOT NULL,
	"ended_at" bigint,
	"job_id" text,
	"trigger" text DEFAULT 'manual' NOT NULL,
	"agent_id" text,
	"context_id" text,
	"parent_id" text,
	"writer" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"begun_calls" text[] DEFAULT '{}' NOT NULL,
	"handed_at" timestamp with time zone,
	"takeovers" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"job_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"cron" text NOT NULL,
	"time_zone" text NOT NULL,
	"task" json NOT NULL,
	"next_run_at" bigint,
	"last_run_at" bigint,
	"last_success_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "added_tool_servers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"sealed_url" text NOT NULL,
	"sealed_token" text
);
--> statement-breakpoint
ALTER TABLE "bundle_files" ADD CONSTRAINT "bundle_files_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_events" ADD CONSTRAINT "run_events_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_parent_id_runs_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "runs_by_start" ON "runs" USING btree ("started_at","id");--> statement-breakpoint
CREATE INDEX "runs_by_job" ON "runs" USING btree ("job_id","started_at");--> statement-breakpoint
CREATE INDEX "runs_by_context" ON "runs" USING btree ("agent_id","context_id","started_at");--> statement-breakpoint
CREATE INDEX "runs_by_parent" ON "runs" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "runs_unfinished" ON "runs" USING btree ("status","started_at") WHERE "runs"."ended_at" is null;