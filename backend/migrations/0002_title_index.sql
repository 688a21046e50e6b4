-- Waits for a guide import on another node, which would otherwise wait for this in turn.
LOCK TABLE "guide_edition" IN SHARE MODE;--> statement-breakpoint
CREATE INDEX "programs_series_id_index" ON "programs" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "programs_title_index" ON "programs" USING btree ((left("folded_title", 100) collate "C"));--> statement-breakpoint
-- Last, since nobody can read the guide from here to the commit.
DROP INDEX "programs_series_id_start_index";
