CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`method` text NOT NULL,
	`push_up_sensor` integer NOT NULL,
	`baseline` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `baseline_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`activity_id` text NOT NULL,
	`value` integer NOT NULL,
	`source` text NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `baseline_entries_by_date` ON `baseline_entries` (`activity_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `date_overrides` (
	`activity_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`paired_date` text,
	PRIMARY KEY(`activity_id`, `date`),
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plan_settings` (
	`activity_id` text PRIMARY KEY NOT NULL,
	`training_days` text NOT NULL,
	`block_length` integer NOT NULL,
	`current_index` integer NOT NULL,
	`block_number` integer NOT NULL,
	`factor_percent` integer NOT NULL,
	`resume_date` text,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`activity_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`method` text NOT NULL,
	`date` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`rating` text,
	`total` integer NOT NULL,
	`best_set` integer NOT NULL,
	`plan_index` integer NOT NULL,
	`block_number` integer NOT NULL,
	`targets` text NOT NULL,
	`new_baseline` integer,
	`checkpoint` text,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`activity_id`,`date`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_statistics` ON `sessions` (`activity_id`,`status`,`date`,`total`,`best_set`);--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_single_active` ON `sessions` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE TABLE `set_results` (
	`session_id` text NOT NULL,
	`set_order` integer NOT NULL,
	`target` integer NOT NULL,
	`actual` integer NOT NULL,
	`rest_taken_sec` integer NOT NULL,
	`duration_sec` real NOT NULL,
	PRIMARY KEY(`session_id`, `set_order`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
