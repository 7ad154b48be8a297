CREATE TABLE "access_tokens" (
	"holder" text PRIMARY KEY NOT NULL,
	"sha256" text NOT NULL
);
