export const VERSION_1 = `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE stops (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
    streetSide TEXT NOT NULL, outdoor INTEGER NOT NULL, routes TEXT NOT NULL,
    removed INTEGER NOT NULL, anchorLat REAL NOT NULL, anchorLon REAL NOT NULL
  ) STRICT;

  CREATE TABLE beacons (
    id TEXT PRIMARY KEY, stopId TEXT NOT NULL REFERENCES stops,
    uuid TEXT NOT NULL, major INTEGER NOT NULL, minor INTEGER NOT NULL,
    txPowerDbm INTEGER NOT NULL, active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE users (
    id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE, passwordHash TEXT NOT NULL,
    role TEXT NOT NULL, displayName TEXT NOT NULL, createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY, userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE, expiresAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sessionsByUser ON sessions (userId);

  CREATE TABLE clues (
    id TEXT PRIMARY KEY, stopId TEXT NOT NULL REFERENCES stops,
    authorId TEXT REFERENCES users ON DELETE SET NULL,
    kind TEXT NOT NULL, text TEXT NOT NULL,
    approachBearingDeg INTEGER NOT NULL, distanceFromSignFt INTEGER NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, status TEXT NOT NULL, rejectReason TEXT,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX cluesByStop ON clues (stopId, status, authorId);
  CREATE INDEX cluesByAuthor ON clues (authorId, status);
  CREATE INDEX pendingClues ON clues (updatedAt) WHERE status = 'pending';

  CREATE TABLE deletedClues (id TEXT PRIMARY KEY) STRICT;

  CREATE TABLE flags (
    id TEXT PRIMARY KEY, clueId TEXT NOT NULL REFERENCES clues ON DELETE CASCADE,
    userId TEXT REFERENCES users ON DELETE SET NULL, reason TEXT NOT NULL, createdAt TEXT NOT NULL,
    UNIQUE (clueId, userId)
  ) STRICT;
  CREATE INDEX flagsByUser ON flags (userId);

  CREATE TABLE reports (
    id TEXT PRIMARY KEY, stopId TEXT NOT NULL REFERENCES stops,
    reason TEXT NOT NULL, createdAt TEXT NOT NULL, dismissed INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX openReports ON reports (dismissed, createdAt);

  CREATE TABLE routeBackups (
    userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE, backup TEXT NOT NULL
  ) STRICT;
  `;
