CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`mood` integer,
	`energy` integer,
	`appetite` integer,
	`side_effects` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`cited_ids` text NOT NULL,
	`uncertainty` text,
	`is_refusal` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `compounds` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`external_id` integer,
	`half_life_hours` real,
	`half_life_source` text,
	`user_defined` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`protocol_compound_id` text,
	`stage_id` text,
	`scheduled_dose_id` text,
	`is_extra` integer NOT NULL,
	`is_link_manual` integer NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`equivalent_mg` real,
	`taken_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`site` text NOT NULL,
	`site_zone` text,
	`supply_id` text,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dose_logs_taken_at` ON `dose_logs` (`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_compound_id_taken_at` ON `dose_logs` (`compound_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_scheduled_dose_id` ON `dose_logs` (`scheduled_dose_id`);--> statement-breakpoint
CREATE INDEX `dose_logs_site_taken_at` ON `dose_logs` (`site`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_supply_id_quantity` ON `dose_logs` (`supply_id`,`unit`,`amount`,`equivalent_mg`);--> statement-breakpoint
CREATE TABLE `dose_skips` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`skipped_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `protocol_compounds` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`protocol_id` text NOT NULL,
	`compound_id` text NOT NULL,
	`reminder_on` integer NOT NULL,
	`reminder_lead_min` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `protocol_status_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`protocol_id` text NOT NULL,
	`status` text NOT NULL,
	`effective_at` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `protocols` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `schedule_revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`protocol_compound_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`parent_revision_ids` text NOT NULL,
	`effective_from` text NOT NULL,
	`schedule_start_date` text NOT NULL,
	`first_due_date` text NOT NULL,
	`unit` text NOT NULL,
	`is_repeating` integer NOT NULL,
	`stages` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `supplies` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`kind` text NOT NULL,
	`total_amount` real NOT NULL,
	`unit` text NOT NULL,
	`opened_date` text,
	`discard_date` text,
	`finished_date` text,
	`lot_number` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`value_kg` real NOT NULL,
	`measured_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weight_entries_measured_at` ON `weight_entries` (`measured_at`);--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`type` text NOT NULL,
	`minutes` integer NOT NULL,
	`sets` integer,
	`logged_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_logged_at` ON `workouts` (`logged_at`);--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`failure_message` text,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
