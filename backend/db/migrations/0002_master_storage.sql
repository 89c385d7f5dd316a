-- The blobs are already compact: keep them uncompressed, and in the row for as long as they fit a page.
ALTER TABLE master_index ALTER COLUMN data SET STORAGE EXTERNAL;
--> statement-breakpoint
ALTER TABLE master_index SET (toast_tuple_target = 8160);
--> statement-breakpoint
-- Game ids only ever ascend, so the index needs no free space in its pages.
ALTER INDEX master_games_pkey SET (fillfactor = 100);
--> statement-breakpoint
-- A load updates the game count of its names. Free space in the page spares their indexes that write.
ALTER TABLE master_names SET (fillfactor = 45);
