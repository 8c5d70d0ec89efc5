-- Beyond what drizzle-kit writes: WITHOUT ROWID keeps a title's rows together, and `search` is FTS5.
CREATE TABLE `credits` (
	`title_key` integer NOT NULL,
	`position` integer NOT NULL,
	`person_key` integer NOT NULL,
	`role` text NOT NULL,
	`character` text,
	PRIMARY KEY(`title_key`, `position`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `credits_by_person` ON `credits` (`person_key`);--> statement-breakpoint
CREATE TABLE `episodes` (
	`title_key` integer NOT NULL,
	`season` integer NOT NULL,
	`number` integer NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`air_date` text,
	`airs_at` text,
	`released` integer,
	`runtime_min` integer,
	`imdb` text,
	`source` text NOT NULL,
	`aliases` text,
	`synopsis` text,
	PRIMARY KEY(`title_key`, `season`, `number`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `episodes_by_air_date` ON `episodes` (`air_date`) WHERE "air_date" is not null;--> statement-breakpoint
CREATE INDEX `episodes_by_imdb` ON `episodes` (`imdb`) WHERE "imdb" is not null;--> statement-breakpoint
CREATE TABLE `marks` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `people` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`folded` text NOT NULL,
	`popularity` real NOT NULL,
	`stale` integer NOT NULL,
	`search_row` integer,
	`identified_by` text NOT NULL,
	`photo_url` text,
	`bio` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `people_id_unique` ON `people` (`id`);--> statement-breakpoint
CREATE INDEX `people_by_name` ON `people` (`folded`);--> statement-breakpoint
CREATE INDEX `people_stale` ON `people` (`stale`) WHERE stale = 1;--> statement-breakpoint
CREATE TABLE `person_aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`person_key` integer NOT NULL
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `search_words` (
	`word` text PRIMARY KEY NOT NULL
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `title_genres` (
	`title_key` integer NOT NULL,
	`genre` text NOT NULL,
	`type` text NOT NULL,
	`popularity` real NOT NULL,
	PRIMARY KEY(`title_key`, `genre`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `title_genres_by_popularity` ON `title_genres` (`genre`,`type`,`popularity`);--> statement-breakpoint
CREATE TABLE `title_names` (
	`folded` text NOT NULL,
	`title_key` integer NOT NULL,
	PRIMARY KEY(`folded`, `title_key`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `title_sources` (
	`title_key` integer NOT NULL,
	`source` text NOT NULL,
	`id` text NOT NULL,
	`raw_popularity` real,
	`popularity` real,
	PRIMARY KEY(`title_key`, `source`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `title_sources_by_id` ON `title_sources` (`id`);--> statement-breakpoint
CREATE TABLE `titles` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`year` integer NOT NULL,
	`release_date` text,
	`ended` integer,
	`runtime_min` integer,
	`genres` text NOT NULL,
	`poster_url` text,
	`popularity` real NOT NULL,
	`raw_popularity` real,
	`score` real,
	`providers` text,
	`imdb` text,
	`tmdb` text,
	`tvdb` text,
	`tvmaze` text,
	`revision` integer NOT NULL,
	`stale` integer NOT NULL,
	`search_row` integer,
	`source` text NOT NULL,
	`origins` text NOT NULL,
	`alt_names` text NOT NULL,
	`keywords` text NOT NULL,
	`plot` text,
	`backdrop_url` text,
	`trailer_url` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `titles_id_unique` ON `titles` (`id`);--> statement-breakpoint
CREATE INDEX `titles_by_popularity` ON `titles` (`type`,`popularity`);--> statement-breakpoint
CREATE INDEX `titles_by_release_date` ON `titles` (`release_date`) WHERE "release_date" is not null;--> statement-breakpoint
CREATE INDEX `titles_by_imdb` ON `titles` (`imdb`) WHERE "imdb" is not null;--> statement-breakpoint
CREATE INDEX `titles_by_tmdb` ON `titles` (`tmdb`) WHERE "tmdb" is not null;--> statement-breakpoint
CREATE INDEX `titles_by_tvdb` ON `titles` (`tvdb`) WHERE "tvdb" is not null;--> statement-breakpoint
CREATE INDEX `titles_by_tvmaze` ON `titles` (`tvmaze`) WHERE "tvmaze" is not null;--> statement-breakpoint
CREATE INDEX `titles_by_year` ON `titles` (`year`,`popularity`);--> statement-breakpoint
CREATE INDEX `titles_stale` ON `titles` (`stale`) WHERE stale = 1;--> statement-breakpoint
CREATE VIRTUAL TABLE `search` USING fts5(words, content='', contentless_delete=1, detail=none, tokenize='ascii', prefix='1 2 3');
