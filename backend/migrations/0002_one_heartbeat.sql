ALTER TABLE "link_nodes" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "link_nodes" CASCADE;--> statement-breakpoint
ALTER TABLE "origin_nodes" RENAME TO "nodes";--> statement-breakpoint
ALTER TABLE "feeds" DROP CONSTRAINT "feeds_node_id_origin_nodes_id_fk";
--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_node_id_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."nodes"("id") ON DELETE set null ON UPDATE no action;