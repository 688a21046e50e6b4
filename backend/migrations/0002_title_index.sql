DROP INDEX "programs_series_id_start_index";--> statement-breakpoint
CREATE INDEX "programs_series_id_index" ON "programs" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "programs_title_index" ON "programs" USING btree ((left("folded_title", 100) collate "C"));