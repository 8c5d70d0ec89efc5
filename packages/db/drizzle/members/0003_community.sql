CREATE TABLE `blocks` (
	`member_id` text NOT NULL,
	`blocked_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`member_id`, `blocked_id`),
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blocked_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `blocks_by_blocked` ON `blocks` (`blocked_id`);--> statement-breakpoint
CREATE TABLE `comments` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`member_id` text NOT NULL,
	`title_id` text NOT NULL,
	`visibility` text DEFAULT 'shown' NOT NULL,
	`created_at` integer NOT NULL,
	`spoiler` text,
	`body` text NOT NULL,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `comments_id_unique` ON `comments` (`id`);--> statement-breakpoint
CREATE INDEX `comments_by_title` ON `comments` (`title_id`,`sequence`,`visibility`,`member_id`);--> statement-breakpoint
CREATE INDEX `comments_by_member` ON `comments` (`member_id`);--> statement-breakpoint
CREATE TABLE `list_follows` (
	`member_id` text NOT NULL,
	`list_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`member_id`, `list_id`),
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`list_id`) REFERENCES `public_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `list_follows_by_list` ON `list_follows` (`list_id`);--> statement-breakpoint
CREATE TABLE `public_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`list_id` text NOT NULL,
	`version` text NOT NULL,
	`published` integer NOT NULL,
	`visibility` text DEFAULT 'shown' NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`description` text,
	`title_ids` text NOT NULL,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `public_lists_by_member` ON `public_lists` (`member_id`,`list_id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`member_id` text NOT NULL,
	`comment_id` text,
	`list_id` text,
	`reason` text NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`list_id`) REFERENCES `public_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reports_by_member` ON `reports` (`member_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `reports_of_comment` ON `reports` (`comment_id`,`member_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `reports_of_list` ON `reports` (`list_id`,`member_id`);--> statement-breakpoint
CREATE TABLE `scores` (
	`member_id` text PRIMARY KEY NOT NULL,
	`score` integer NOT NULL,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scores_by_score` ON `scores` (`score`);