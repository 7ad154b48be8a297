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
CREATE TABLE "added_tool_servers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"sealed_url" text NOT NULL,
	"sealed_token" text
);
--> statement-breakpoint
ALTER TABLE "bundle_files" ADD CONSTRAINT "bundle_files_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;