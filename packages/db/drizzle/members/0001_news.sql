CREATE TABLE `stories` (
	`id` text PRIMARY KEY NOT NULL,
	`feed` text NOT NULL,
	`source` text NOT NULL,
	`title` text NOT NULL,
	`summary` text NOT NULL,
	`url` text NOT NULL,
	`image_url` text,
	`published_at` integer NOT NULL,
	`wording` text NOT NULL,
	`repeats` text,
	`title_ids` text NOT NULL,
	`people` text NOT NULL,
	`linked_at` integer NOT NULL,
	FOREIGN KEY (`repeats`) REFERENCES `stories`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `stories_by_time` ON `stories` (`published_at`,`id`);--> statement-breakpoint
CREATE INDEX `stories_by_feed` ON `stories` (`feed`,`published_at`);--> statement-breakpoint
CREATE INDEX `stories_by_repeats` ON `stories` (`repeats`);