CREATE TYPE "public"."bank_item_kind" AS ENUM('topup', 'refund');--> statement-breakpoint
CREATE TYPE "public"."bank_outcome" AS ENUM('confirmed', 'failed', 'returned');--> statement-breakpoint
CREATE TYPE "public"."book" AS ENUM('bank', 'holder', 'vendor', 'refunds_payable', 'shortfall');--> statement-breakpoint
CREATE TYPE "public"."decline_reason" AS ENUM('tag_cancelled', 'tag_blocked', 'pin_locked', 'bad_pin', 'vendor_blocked', 'daily_limit', 'insufficient_funds');--> statement-breakpoint
CREATE TYPE "public"."transaction_status" AS ENUM('pending', 'approved', 'declined', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transaction_type" AS ENUM('purchase', 'topup', 'refund');--> statement-breakpoint
CREATE TYPE "public"."tag_status" AS ENUM('active', 'blocked', 'cancelled');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"balance_cents" bigint DEFAULT 0 NOT NULL,
	"points_balance" bigint DEFAULT 0 NOT NULL,
	"last_event_id" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "accounts_never_negative" CHECK ("accounts"."balance_cents" >= 0 and "accounts"."points_balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "bank_files" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bank_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" "bank_item_kind" NOT NULL,
	"originator" jsonb NOT NULL,
	"local_day" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_items" (
	"transaction_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"kind" "bank_item_kind" NOT NULL,
	"request_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"sealed_details" "bytea",
	"file_id" integer,
	"outcome" "bank_outcome",
	"shortfall_cents" bigint DEFAULT 0 NOT NULL,
	"simulated_outcome" "bank_outcome",
	"due_at" timestamp with time zone,
	CONSTRAINT "bank_items_reference_unique" UNIQUE("reference"),
	CONSTRAINT "bank_items_once_per_request" UNIQUE("account_id","kind","request_id")
);
--> statement-breakpoint
CREATE TABLE "mandates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"sealed_details" "bytea" NOT NULL,
	"accepted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mandates_accountId_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"account_id" uuid NOT NULL,
	"id" bigint NOT NULL,
	"transaction_id" uuid NOT NULL,
	"status" "transaction_status" NOT NULL,
	"points_earned" integer NOT NULL,
	CONSTRAINT "events_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"from_book" "book" NOT NULL,
	"to_book" "book" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"account_id" uuid,
	"vendor_id" uuid,
	"transaction_id" uuid,
	CONSTRAINT "ledger_positive" CHECK ("ledger"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "points_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "points_entries_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "purchase_answers" (
	"vendor_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"transaction_id" uuid,
	"amount_cents" integer,
	"points_earned" integer,
	"decline_reason" "decline_reason",
	"reversed" boolean DEFAULT false NOT NULL,
	"tag_uid" text,
	CONSTRAINT "purchase_answers_request_id_vendor_id_pk" PRIMARY KEY("request_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"tag_id" uuid,
	"vendor_id" uuid,
	"original_transaction_id" uuid,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"local_day" date NOT NULL,
	"type" "transaction_type" NOT NULL,
	"status" "transaction_status" NOT NULL,
	"decline_reason" "decline_reason",
	"points_earned" integer NOT NULL,
	"external_ref" text,
	CONSTRAINT "transactions_positive" CHECK ("transactions"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "vendor_points" (
	"account_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"points" bigint NOT NULL,
	CONSTRAINT "vendor_points_account_id_vendor_id_pk" PRIMARY KEY("account_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "vendor_refunds" (
	"vendor_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"points_reversed" integer NOT NULL,
	CONSTRAINT "vendor_refunds_request_id_vendor_id_pk" PRIMARY KEY("request_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"key_fingerprint" text NOT NULL,
	CONSTRAINT "installation_one_row" CHECK ("installation"."only")
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"subject" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"code_challenge" text NOT NULL,
	"sealed_token" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_spending" (
	"tag_id" uuid NOT NULL,
	"local_day" date NOT NULL,
	"spent_cents" integer NOT NULL,
	CONSTRAINT "daily_spending_tag_id_local_day_pk" PRIMARY KEY("tag_id","local_day")
);
--> statement-breakpoint
CREATE TABLE "stock" (
	"uid" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"import_id" integer NOT NULL,
	CONSTRAINT "stock_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "stock_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stock_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"finished" boolean DEFAULT false NOT NULL,
	"touched_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tags_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"tag_uid" text NOT NULL,
	"place" smallint NOT NULL,
	"name" text NOT NULL,
	"status" "tag_status" DEFAULT 'active' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"daily_limit_cents" integer NOT NULL,
	"pin_hash" "bytea" NOT NULL,
	"pin_fail_count" smallint DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp with time zone,
	"linked_at" timestamp with time zone NOT NULL,
	"status_changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tags_linked_once" UNIQUE("tag_uid"),
	CONSTRAINT "tags_cap" CHECK ("tags"."place" between 1 and 10),
	CONSTRAINT "tags_daily_limit" CHECK ("tags"."daily_limit_cents" between 100 and 50000)
);
--> statement-breakpoint
CREATE TABLE "vendor_blocks" (
	"tag_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "vendor_blocks_tag_id_vendor_id_pk" PRIMARY KEY("tag_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"vendor_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"local_day" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payouts_vendor_id_reference_pk" PRIMARY KEY("vendor_id","reference"),
	CONSTRAINT "payouts_positive" CHECK ("payouts"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "terminals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "terminals_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "vendors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"participating" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_items" ADD CONSTRAINT "bank_items_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_items" ADD CONSTRAINT "bank_items_file_id_bank_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."bank_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mandates" ADD CONSTRAINT "mandates_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_tag_uid_stock_uid_fk" FOREIGN KEY ("tag_uid") REFERENCES "public"."stock"("uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_blocks" ADD CONSTRAINT "vendor_blocks_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_blocks" ADD CONSTRAINT "vendor_blocks_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminals" ADD CONSTRAINT "terminals_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bank_items_file_id_index" ON "bank_items" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "bank_items_pending" ON "bank_items" USING btree ("due_at") WHERE "bank_items"."outcome" is null;--> statement-breakpoint
CREATE INDEX "transactions_history" ON "transactions" USING btree ("account_id","position","tag_id","vendor_id","local_day","type","status");--> statement-breakpoint
CREATE INDEX "transactions_pending" ON "transactions" USING btree ("account_id","position") WHERE "transactions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "transactions_sales" ON "transactions" USING btree ("vendor_id","local_day","position") WHERE "transactions"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "vendor_refunds_purchase_id_index" ON "vendor_refunds" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_imports_one_at_a_time" ON "stock_imports" USING btree ("finished") WHERE not "stock_imports"."finished";--> statement-breakpoint
CREATE INDEX "tags_account_id_index" ON "tags" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_one_per_place" ON "tags" USING btree ("account_id","place") WHERE "tags"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "terminals_vendor_id_index" ON "terminals" USING btree ("vendor_id");