CREATE TABLE `export_records` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`base_name` text NOT NULL,
	`summary` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "export_records_kind" CHECK("export_records"."kind" in ('fitness', 'weight', 'workouts', 'journey', 'worksheet'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `export_records_baseName_unique` ON `export_records` (`base_name`);--> statement-breakpoint
CREATE INDEX `export_records_created_at` ON `export_records` (`created_at`);--> statement-breakpoint
CREATE TABLE `fit_test_definitions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`unit` text NOT NULL,
	CONSTRAINT "fit_test_definitions_unit" CHECK("fit_test_definitions"."unit" in ('reps', 'seconds', 'bpm', 'length'))
);
--> statement-breakpoint
CREATE TABLE `fit_test_results` (
	`fit_test_id` text NOT NULL,
	`definition_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`value` real,
	PRIMARY KEY(`fit_test_id`, `definition_id`),
	FOREIGN KEY (`fit_test_id`) REFERENCES `fit_tests`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`definition_id`) REFERENCES `fit_test_definitions`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "fit_test_results_value" CHECK("fit_test_results"."value" between -1000 and 1000)
);
--> statement-breakpoint
CREATE INDEX `fit_test_results_definition` ON `fit_test_results` (`definition_id`);--> statement-breakpoint
CREATE TABLE `fit_tests` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text,
	`date` text NOT NULL,
	`units` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "fit_tests_units" CHECK("fit_tests"."units" in ('imperial', 'metric'))
);
--> statement-breakpoint
CREATE INDEX `fit_tests_date` ON `fit_tests` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `fit_tests_program` ON `fit_tests` (`program_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `measurement_days` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text,
	`date` text NOT NULL,
	`units` text NOT NULL,
	`weight` real,
	`chest` real,
	`arm` real,
	`waist` real,
	`hips` real,
	`thigh` real,
	`photo_file_names` text NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "measurement_days_units" CHECK("measurement_days"."units" in ('imperial', 'metric')),
	CONSTRAINT "measurement_days_weight" CHECK("measurement_days"."weight" > 0 and "measurement_days"."weight" <= 1000),
	CONSTRAINT "measurement_days_chest" CHECK("measurement_days"."chest" > 0 and "measurement_days"."chest" <= 1000),
	CONSTRAINT "measurement_days_arm" CHECK("measurement_days"."arm" > 0 and "measurement_days"."arm" <= 1000),
	CONSTRAINT "measurement_days_waist" CHECK("measurement_days"."waist" > 0 and "measurement_days"."waist" <= 1000),
	CONSTRAINT "measurement_days_hips" CHECK("measurement_days"."hips" > 0 and "measurement_days"."hips" <= 1000),
	CONSTRAINT "measurement_days_thigh" CHECK("measurement_days"."thigh" > 0 and "measurement_days"."thigh" <= 1000),
	CONSTRAINT "measurement_days_photos" CHECK(json_array_length("measurement_days"."photo_file_names") between 0 and 4),
	CONSTRAINT "measurement_days_note" CHECK(length("measurement_days"."note") <= 1000)
);
--> statement-breakpoint
CREATE INDEX `measurement_days_date` ON `measurement_days` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `measurement_days_filled_fields` ON `measurement_days` ((weight is not null) * 1 + (chest is not null) * 2 + (arm is not null) * 4 + (waist is not null) * 8 + (hips is not null) * 16 + (thigh is not null) * 32,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `measurement_days_program` ON `measurement_days` (`program_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `measurement_drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`draft` text NOT NULL,
	CONSTRAINT "measurement_drafts_single_row" CHECK("measurement_drafts"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `dismissed_prompts` (
	`program_id` text NOT NULL,
	`prompt_id` text NOT NULL,
	PRIMARY KEY(`program_id`, `prompt_id`),
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`schedule_id` text NOT NULL,
	`bonus` integer NOT NULL,
	`start_date` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "programs_schedule_id" CHECK("programs"."schedule_id" in ('classic', 'lean', 'mass', 'doubles', 'elite')),
	CONSTRAINT "programs_status_value" CHECK("programs"."status" in ('active', 'completed', 'archived'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `programs_one_current` ON `programs` ((1)) WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX `programs_status` ON `programs` (`status`);--> statement-breakpoint
CREATE INDEX `programs_created_at` ON `programs` (`created_at`);--> statement-breakpoint
CREATE TABLE `schedule_days` (
	`schedule_id` text NOT NULL,
	`bonus` integer NOT NULL,
	`day_index` integer NOT NULL,
	`workouts` text NOT NULL,
	`is_fit_test_day` integer NOT NULL,
	PRIMARY KEY(`schedule_id`, `bonus`, `day_index`)
);
--> statement-breakpoint
CREATE TABLE `workout_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`day_index` integer NOT NULL,
	`workout_index` integer NOT NULL,
	`workout_name` text NOT NULL,
	`status` text NOT NULL,
	`performed_date` text NOT NULL,
	`performed_time` text,
	`intensity` text,
	`difficulty` integer,
	`session` text,
	`note` text NOT NULL,
	`is_backfilled` integer NOT NULL,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "workout_entries_day_index" CHECK("workout_entries"."day_index" >= 1),
	CONSTRAINT "workout_entries_workout_index" CHECK("workout_entries"."workout_index" between 0 and 1),
	CONSTRAINT "workout_entries_status" CHECK("workout_entries"."status" in ('done', 'skipped')),
	CONSTRAINT "workout_entries_intensity" CHECK("workout_entries"."intensity" in ('normal', 'modified', 'mixed')),
	CONSTRAINT "workout_entries_session" CHECK("workout_entries"."session" in ('am', 'pm')),
	CONSTRAINT "workout_entries_difficulty" CHECK("workout_entries"."difficulty" between 1 and 5),
	CONSTRAINT "workout_entries_note" CHECK(length("workout_entries"."note") <= 1000),
	CONSTRAINT "workout_entries_skipped" CHECK("workout_entries"."status" = 'done' or ("workout_entries"."intensity" is null and "workout_entries"."difficulty" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `workout_entries_key` ON `workout_entries` (`program_id`,`day_index`,`workout_index`);--> statement-breakpoint
CREATE INDEX `workout_entries_history` ON `workout_entries` (`workout_name`,`performed_date`,`performed_time`,`day_index`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`reminder_on` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`vibrate` integer NOT NULL,
	`weight_goal` text,
	`last_backup` text,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_units" CHECK("settings"."units" in ('imperial', 'metric'))
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`recorded_at` text NOT NULL,
	`weight` real NOT NULL,
	`units` text NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "weight_entries_weight" CHECK("weight_entries"."weight" > 0 and "weight_entries"."weight" <= 1000),
	CONSTRAINT "weight_entries_units" CHECK("weight_entries"."units" in ('imperial', 'metric')),
	CONSTRAINT "weight_entries_note" CHECK(length("weight_entries"."note") <= 300)
);
--> statement-breakpoint
CREATE INDEX `weight_entries_recorded_at` ON `weight_entries` (`recorded_at`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`workout_name` text NOT NULL,
	`name` text NOT NULL,
	`is_weighted` integer NOT NULL,
	`set_count` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`is_hidden` integer NOT NULL,
	CONSTRAINT "exercises_set_count" CHECK("exercises"."set_count" between 1 and 10)
);
--> statement-breakpoint
CREATE INDEX `exercises_workout` ON `exercises` (`workout_name`,`sort_index`);--> statement-breakpoint
CREATE TABLE `set_results` (
	`program_id` text NOT NULL,
	`day_index` integer NOT NULL,
	`workout_index` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`set_index` integer NOT NULL,
	`date` text NOT NULL,
	`reps` integer,
	`weight` real,
	`units` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`program_id`, `day_index`, `workout_index`, `exercise_id`, `set_index`),
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "set_results_set_index" CHECK("set_results"."set_index" between 0 and 9),
	CONSTRAINT "set_results_reps" CHECK("set_results"."reps" between 0 and 1000),
	CONSTRAINT "set_results_weight" CHECK("set_results"."weight" > 0 and "set_results"."weight" <= 1000),
	CONSTRAINT "set_results_units" CHECK("set_results"."units" in ('imperial', 'metric'))
);
--> statement-breakpoint
CREATE INDEX `set_results_history` ON `set_results` (`exercise_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `set_results_best` ON `set_results` (`exercise_id`,`units`,`weight`,`reps`);