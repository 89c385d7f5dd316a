-- Most chunks are incompressible, so an attempt would only cost time.
ALTER TABLE offline_pack_chunks ALTER COLUMN data SET STORAGE EXTERNAL;
