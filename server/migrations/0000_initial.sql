CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"target_type" text,
	"target_id" uuid,
	"storage" text NOT NULL,
	"nextcloud_file" jsonb,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"image" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"retained_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "task_attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"task_id" uuid NOT NULL,
	"owner_id" uuid,
	"attachment" jsonb
);
--> statement-breakpoint
CREATE TABLE "mail_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"email_verified_at" timestamp (3) with time zone,
	"auth_provider" text NOT NULL,
	"password_hash" text,
	"facebook_id" text,
	"locale" text NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_facebookId_unique" UNIQUE("facebook_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_subscriptions" (
	"user_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	CONSTRAINT "calendar_subscriptions_user_id_class_id_pk" PRIMARY KEY("user_id","class_id"),
	CONSTRAINT "calendar_subscriptions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "calendar_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"class_id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"calendar_name" text NOT NULL,
	"event_count" integer NOT NULL,
	"undo_entries" jsonb NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_hidden_users" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "chat_hidden_users_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"sequence" integer NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"attachment" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_scopeId_sequence_unique" UNIQUE("scope_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "chat_mutes" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "chat_mutes_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "chat_read_states" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "chat_read_states_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "chat_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"attachment" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_reports_reporterId_messageId_unique" UNIQUE("reporter_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"school_year" text NOT NULL,
	"invite_code" text NOT NULL,
	"parent_invite_code" text NOT NULL,
	"joining_closed" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "classes_inviteCode_unique" UNIQUE("invite_code"),
	CONSTRAINT "classes_parentInviteCode_unique" UNIQUE("parent_invite_code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"responsibilities" text[] DEFAULT '{}' NOT NULL,
	"joined_at" timestamp (3) with time zone,
	CONSTRAINT "members_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"user_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"location" text NOT NULL,
	"all_day" boolean NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"ics_uid" text,
	"ics_recurrence_id" text,
	"import_id" uuid
);
--> statement-breakpoint
CREATE TABLE "grade_settings" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"scale" text NOT NULL,
	CONSTRAINT "grade_settings_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "grades" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"scale" text NOT NULL,
	"value" double precision NOT NULL,
	"weight" double precision NOT NULL,
	"date" date NOT NULL,
	"label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "letter_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"letter_id" uuid NOT NULL,
	"parent_user_id" uuid,
	"read_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "letter_receipts_letterId_parentUserId_unique" UNIQUE("letter_id","parent_user_id")
);
--> statement-breakpoint
CREATE TABLE "letters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"author_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"attachment" jsonb,
	"needs_confirm" boolean NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "parent_profiles" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"child_names" text[] NOT NULL,
	CONSTRAINT "parent_profiles_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "nextcloud_links" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"server_url" text NOT NULL,
	"username" text NOT NULL,
	"dav_user_id" text NOT NULL,
	"encrypted_app_password" text,
	"stores_uploads" boolean DEFAULT false NOT NULL,
	CONSTRAINT "nextcloud_links_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "nextcloud_login_flows" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"poll_url" text NOT NULL,
	"encrypted_poll_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nextcloud_suspensions" (
	"host" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"reminder" boolean NOT NULL,
	"letter" boolean NOT NULL,
	"lesson_change" boolean NOT NULL,
	"exam" boolean NOT NULL,
	"homework" boolean NOT NULL,
	"chat" boolean NOT NULL,
	"quiet_hours" boolean NOT NULL,
	CONSTRAINT "notification_settings_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"deduplication_key" text NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"class_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "pending_notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" uuid NOT NULL,
	"is_new_item" boolean NOT NULL,
	"deliver_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"tags" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"target_start" text,
	"text" text NOT NULL,
	"first_fire_at" timestamp (3) with time zone NOT NULL,
	"fire_at" timestamp (3) with time zone NOT NULL,
	"repeat" text NOT NULL,
	"state" text NOT NULL,
	"cancel_reason" text,
	"last_sent_at" timestamp (3) with time zone,
	"notification_text" text NOT NULL,
	"later_occurrences" jsonb NOT NULL,
	"claimed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "school_free_days" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"class_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "week_rotations" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"mode" text NOT NULL,
	"anchor_date" date NOT NULL,
	"anchor_week_type" text NOT NULL,
	CONSTRAINT "week_rotations_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "linked_classes" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "linked_classes_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"federal_state" text NOT NULL,
	"town" text,
	"lat" double precision,
	"lon" double precision,
	"school_code" text NOT NULL,
	CONSTRAINT "schools_schoolCode_unique" UNIQUE("school_code")
);
--> statement-breakpoint
CREATE TABLE "subject_selections" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"hidden_subject_ids" uuid[] NOT NULL,
	CONSTRAINT "subject_selections_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "subjects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"class_id" uuid NOT NULL,
	"name" text NOT NULL,
	"short_name" text NOT NULL,
	"color_index" integer NOT NULL,
	"icon" text NOT NULL,
	"teacher" text DEFAULT '' NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"feed_names" text[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_settings" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"class_name" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone,
	"skipped_values" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "plan_settings_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "substitution_feed_caches" (
	"school_id" uuid PRIMARY KEY NOT NULL,
	"pages" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "substitution_feeds" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"url" text NOT NULL,
	"username" text,
	"encrypted_password" text,
	"format" text NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"failure" text,
	"retry_at" timestamp (3) with time zone,
	CONSTRAINT "substitution_feeds_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "substitutions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"date" date NOT NULL,
	"period" integer NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid,
	"replacement_subject_id" uuid,
	"subject" text DEFAULT '' NOT NULL,
	"original_subject" text DEFAULT '' NOT NULL,
	"original_teacher" text DEFAULT '' NOT NULL,
	"course" text DEFAULT '' NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"teacher" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"linked_date" date,
	"linked_period" integer,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"collection" text NOT NULL,
	"record_scope_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"version" integer,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_statuses" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "task_statuses_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purged" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"title" text NOT NULL,
	"details" text NOT NULL,
	"due_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "period_schedules" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"periods" jsonb NOT NULL,
	CONSTRAINT "period_schedules_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "timetable_slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"class_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"period" integer NOT NULL,
	"week_type" text DEFAULT 'all' NOT NULL,
	"subject_id" uuid NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"teacher" text DEFAULT '' NOT NULL,
	"start_time" text,
	"end_time" text
);
--> statement-breakpoint
CREATE TABLE "cached_forecasts" (
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"date" date NOT NULL,
	"hours" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cached_forecasts_date_lat_lon_pk" PRIMARY KEY("date","lat","lon")
);
--> statement-breakpoint
CREATE TABLE "home_locations" (
	"id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"town" text,
	CONSTRAINT "home_locations_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_tokens" ADD CONSTRAINT "mail_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_subscriptions" ADD CONSTRAINT "calendar_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_subscriptions" ADD CONSTRAINT "calendar_subscriptions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD CONSTRAINT "calendar_imports_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD CONSTRAINT "calendar_imports_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD CONSTRAINT "calendar_imports_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_hidden_users" ADD CONSTRAINT "chat_hidden_users_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_read_states" ADD CONSTRAINT "chat_read_states_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reports" ADD CONSTRAINT "chat_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reports" ADD CONSTRAINT "chat_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_settings" ADD CONSTRAINT "grade_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_receipts" ADD CONSTRAINT "letter_receipts_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_receipts" ADD CONSTRAINT "letter_receipts_letter_id_letters_id_fk" FOREIGN KEY ("letter_id") REFERENCES "public"."letters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_receipts" ADD CONSTRAINT "letter_receipts_parent_user_id_users_id_fk" FOREIGN KEY ("parent_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_profiles" ADD CONSTRAINT "parent_profiles_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nextcloud_links" ADD CONSTRAINT "nextcloud_links_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nextcloud_login_flows" ADD CONSTRAINT "nextcloud_login_flows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_notifications" ADD CONSTRAINT "pending_notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "school_free_days" ADD CONSTRAINT "school_free_days_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "week_rotations" ADD CONSTRAINT "week_rotations_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_classes" ADD CONSTRAINT "linked_classes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schools" ADD CONSTRAINT "schools_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subject_selections" ADD CONSTRAINT "subject_selections_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subjects" ADD CONSTRAINT "subjects_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_settings" ADD CONSTRAINT "plan_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitution_feed_caches" ADD CONSTRAINT "substitution_feed_caches_school_id_scopes_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitution_feeds" ADD CONSTRAINT "substitution_feeds_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutions" ADD CONSTRAINT "substitutions_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_scopes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_statuses" ADD CONSTRAINT "task_statuses_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_schedules" ADD CONSTRAINT "period_schedules_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_slots" ADD CONSTRAINT "timetable_slots_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_locations" ADD CONSTRAINT "home_locations_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_owner_id_index" ON "attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "attachments_scope_id_index" ON "attachments" USING btree ("scope_id");--> statement-breakpoint
CREATE INDEX "attachments_target_id_index" ON "attachments" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "task_attachments_scope_id_revision_index" ON "task_attachments" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "task_attachments_task_id_index" ON "task_attachments" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "task_attachments_owner_id_index" ON "task_attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mail_tokens_user_id_index" ON "mail_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_scope_id_revision_index" ON "users" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "calendar_subscriptions_class_id_index" ON "calendar_subscriptions" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "calendar_imports_class_id_index" ON "calendar_imports" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "calendar_imports_scope_id_index" ON "calendar_imports" USING btree ("scope_id");--> statement-breakpoint
CREATE INDEX "calendar_imports_created_by_index" ON "calendar_imports" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "chat_hidden_users_scope_id_revision_index" ON "chat_hidden_users" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "chat_messages_scope_id_revision_index" ON "chat_messages" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "chat_messages_author_id_index" ON "chat_messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "chat_mutes_scope_id_revision_index" ON "chat_mutes" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "chat_read_states_scope_id_revision_index" ON "chat_read_states" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "chat_reports_author_id_index" ON "chat_reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "classes_scope_id_revision_index" ON "classes" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "classes_school_id_index" ON "classes" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "classes_created_by_index" ON "classes" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "members_scope_id_revision_index" ON "members" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "memberships_scope_id_revision_index" ON "memberships" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_class_id_index" ON "memberships" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "events_scope_id_revision_index" ON "events" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "events_created_by_index" ON "events" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "events_updated_by_index" ON "events" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "events_scope_id_ics_uid_index" ON "events" USING btree ("scope_id","ics_uid");--> statement-breakpoint
CREATE INDEX "events_import_id_index" ON "events" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "grade_settings_scope_id_revision_index" ON "grade_settings" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "grades_scope_id_revision_index" ON "grades" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "grades_created_by_index" ON "grades" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "grades_updated_by_index" ON "grades" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "letter_receipts_scope_id_revision_index" ON "letter_receipts" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "letter_receipts_parent_user_id_index" ON "letter_receipts" USING btree ("parent_user_id");--> statement-breakpoint
CREATE INDEX "letters_scope_id_revision_index" ON "letters" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "letters_author_id_index" ON "letters" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "parent_profiles_scope_id_revision_index" ON "parent_profiles" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "nextcloud_links_scope_id_revision_index" ON "nextcloud_links" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "notes_scope_id_revision_index" ON "notes" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "notes_created_by_index" ON "notes" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "notes_updated_by_index" ON "notes" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "notification_settings_scope_id_revision_index" ON "notification_settings" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "notifications_scope_id_revision_index" ON "notifications" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "notifications_target_id_index" ON "notifications" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "pending_notifications_deliver_at_index" ON "pending_notifications" USING btree ("deliver_at");--> statement-breakpoint
CREATE INDEX "pending_notifications_user_id_index" ON "pending_notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reminders_scope_id_revision_index" ON "reminders" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "reminders_created_by_index" ON "reminders" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "reminders_updated_by_index" ON "reminders" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "reminders_target_id_index" ON "reminders" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reminders_class_id_index" ON "reminders" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "reminders_fire_at_index" ON "reminders" USING btree ("fire_at") WHERE state = 'scheduled' and not deleted;--> statement-breakpoint
CREATE INDEX "school_free_days_scope_id_revision_index" ON "school_free_days" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "week_rotations_scope_id_revision_index" ON "week_rotations" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "linked_classes_scope_id_revision_index" ON "linked_classes" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "schools_scope_id_revision_index" ON "schools" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "subject_selections_scope_id_revision_index" ON "subject_selections" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "subjects_scope_id_revision_index" ON "subjects" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "plan_settings_scope_id_revision_index" ON "plan_settings" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "substitution_feeds_scope_id_revision_index" ON "substitution_feeds" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "substitutions_scope_id_revision_index" ON "substitutions" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "substitutions_created_by_index" ON "substitutions" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "substitutions_updated_by_index" ON "substitutions" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "substitutions_scope_id_date_index" ON "substitutions" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "task_statuses_scope_id_revision_index" ON "task_statuses" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "tasks_scope_id_revision_index" ON "tasks" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "tasks_created_by_index" ON "tasks" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "tasks_updated_by_index" ON "tasks" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "period_schedules_scope_id_revision_index" ON "period_schedules" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "timetable_slots_scope_id_revision_index" ON "timetable_slots" USING btree ("scope_id","revision");--> statement-breakpoint
CREATE INDEX "home_locations_scope_id_revision_index" ON "home_locations" USING btree ("scope_id","revision");