CREATE TABLE `raters` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`file` text NOT NULL,
	`last_rated_at` integer NOT NULL,
	`ratings` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `raters_by_recency` ON `raters` (`last_rated_at`);