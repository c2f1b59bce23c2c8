CREATE TABLE `entry_excerpts` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`photo_count` integer NOT NULL,
	`title` text,
	`preview` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_counts_by_project` ON `entry_excerpts` (`project_id`,`photo_count`) WHERE photo_count > 0;--> statement-breakpoint
CREATE TABLE `entry_search_texts` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`local_date` text NOT NULL,
	`occurred_at` integer NOT NULL,
	`normalized_text` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text,
	`updated_at` integer NOT NULL,
	`content` text NOT NULL,
	`base` text
);
--> statement-breakpoint
CREATE TABLE `cloud_purge_queue` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `deletions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`learned_at` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `purged_tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`revision_ids` text NOT NULL,
	`body_plain` text NOT NULL,
	`body_rich` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_project` ON `entries` (`project_id`,`deleted`,`local_date`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `entry_dates_by_id` ON `entries` (`id`,`deleted`,`local_date`);--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`local_date`,`occurred_at`,`id`,`deleted`,`project_id`);--> statement-breakpoint
CREATE TABLE `entry_conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`entry_id` text NOT NULL,
	`body_plain` text NOT NULL,
	`body_rich` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_conflicts_by_entry` ON `entry_conflicts` (`entry_id`);--> statement-breakpoint
CREATE TABLE `entry_obstacles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`entry_id` text NOT NULL,
	`obstacle_id` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`obstacle_id`) REFERENCES `obstacles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_obstacles_by_entry` ON `entry_obstacles` (`entry_id`,`deleted`,`obstacle_id`);--> statement-breakpoint
CREATE INDEX `entry_obstacles_by_obstacle` ON `entry_obstacles` (`obstacle_id`,`deleted`,`entry_id`);--> statement-breakpoint
CREATE TABLE `entry_stories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`entry_id` text NOT NULL,
	`story_id` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`story_id`) REFERENCES `stories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_stories_by_entry` ON `entry_stories` (`entry_id`,`deleted`,`story_id`);--> statement-breakpoint
CREATE INDEX `entry_stories_by_story` ON `entry_stories` (`story_id`,`deleted`,`entry_id`);--> statement-breakpoint
CREATE TABLE `obstacles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`detail` text,
	`state` text NOT NULL,
	`opened_at` integer NOT NULL,
	`resolved_at` integer,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `obstacles_by_project` ON `obstacles` (`project_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`entry_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`taken_at` integer,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_entry` ON `photos` (`entry_id`,`deleted`,`sort_order`,`id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`description` text,
	`start_date` text NOT NULL,
	`cover_photo_id` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stories_by_project` ON `stories` (`project_id`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`text` text NOT NULL,
	`source_entry_count` integer NOT NULL,
	`sent_note_count` integer NOT NULL,
	`is_partial` integer NOT NULL,
	`generated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `summaries_by_project` ON `summaries` (`project_id`,`target_id`);--> statement-breakpoint
CREATE TABLE `photo_transfers` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`sync_state` text NOT NULL,
	`first_absent_at` integer,
	`last_absent_at` integer,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `quarantined_records` (
	`payload` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`orphaned_at` integer,
	`is_in_cloud` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `quarantined_records_by_key` ON `quarantined_records` (`type`,`id`);--> statement-breakpoint
CREATE TABLE `sync_checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`token` text,
	`account_id` text,
	`declined_account_id` text,
	`is_resync_required` integer DEFAULT false NOT NULL,
	`last_synced_at` integer
);
