export const VERSION_2_STOPS = `
  ALTER TABLE stops ADD COLUMN busHeadingDeg INTEGER;
  ALTER TABLE stops ADD COLUMN street TEXT NOT NULL DEFAULT '';
  ALTER TABLE stops ADD COLUMN town TEXT NOT NULL DEFAULT '';
  ALTER TABLE stops ADD COLUMN platform TEXT NOT NULL DEFAULT '';
  ALTER TABLE stops ADD COLUMN inRoadway INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE stops ADD COLUMN stationId TEXT;
  ALTER TABLE stops DROP COLUMN anchorLat;
  ALTER TABLE stops DROP COLUMN anchorLon;

  -- Makes an import due at once, to fill the new columns.
  DELETE FROM meta WHERE key = 'importedAt';
`;
