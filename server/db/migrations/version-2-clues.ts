export const VERSION_2_CLUES = `
  ALTER TABLE users ADD COLUMN suspended INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE clues ADD COLUMN siteLat REAL;
  ALTER TABLE clues ADD COLUMN siteLon REAL;
  ALTER TABLE clues ADD COLUMN siteHeadingDeg INTEGER;
  ALTER TABLE clues ADD COLUMN stopMove TEXT;
  UPDATE clues SET (siteLat, siteLon) = (SELECT lat, lon FROM stops WHERE stops.id = stopId);

  ALTER TABLE beacons ADD COLUMN siteLat REAL;
  ALTER TABLE beacons ADD COLUMN siteLon REAL;
  ALTER TABLE beacons ADD COLUMN siteHeadingDeg INTEGER;
  ALTER TABLE beacons ADD COLUMN stopMove TEXT;
  UPDATE beacons SET (siteLat, siteLon) = (SELECT lat, lon FROM stops WHERE stops.id = stopId);

  ALTER TABLE clues ADD COLUMN approval TEXT;
  UPDATE clues SET approval = 'current' WHERE status = 'approved';
  -- Version 1 kept no history, so any pending clue that has changed may once have been approved.
  UPDATE clues SET approval = 'outdated' WHERE status = 'pending' AND updatedAt != createdAt;

  ALTER TABLE flags RENAME TO oldFlags;
  CREATE TABLE flags (
    id TEXT PRIMARY KEY, clueId TEXT NOT NULL REFERENCES clues ON DELETE CASCADE,
    userId TEXT REFERENCES users ON DELETE SET NULL, reason TEXT NOT NULL, createdAt TEXT NOT NULL,
    clueText TEXT NOT NULL, state TEXT NOT NULL
  ) STRICT;
  INSERT INTO flags SELECT oldFlags.*, text, 'counted' FROM oldFlags JOIN clues ON clues.id = clueId;
  DROP TABLE oldFlags;
  CREATE INDEX flagsByClue ON flags (clueId, state, userId);
  CREATE INDEX flagsByUser ON flags (userId, createdAt);
`;
