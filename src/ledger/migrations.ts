import type { Database } from '@/lib/database';
import { Refusal } from '@/rules/refusal';

import { inTransaction, one } from './sql';

// A migration's number is its place here, from 1. Released ones never change: add another.
// Columns are named after the fields in rules/records.ts, which gives their units.
export const MIGRATIONS = [
  `
  CREATE TABLE trucks (
    id TEXT PRIMARY KEY,
    unitNumber TEXT NOT NULL UNIQUE COLLATE NOCASE,
    vin TEXT NOT NULL,
    plate TEXT NOT NULL,
    plateJurisdiction TEXT,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    fuelType TEXT NOT NULL,
    odometerUnit TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE trips (
    track INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    truckId TEXT NOT NULL REFERENCES trucks (id),
    haulId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    timeZone TEXT NOT NULL,
    day TEXT NOT NULL,
    quarter TEXT NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    startOdometer INTEGER,
    endOdometer INTEGER CHECK (endOdometer >= startOdometer),
    origin TEXT NOT NULL,
    destination TEXT NOT NULL,
    route TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX tripsByQuarter ON trips (quarter, truckId, id);
  CREATE INDEX tripsByTruck ON trips (truckId, day);
  CREATE INDEX tripOdometers ON trips (truckId, day, coalesce(endOdometer, startOdometer))
    WHERE coalesce(endOdometer, startOdometer) IS NOT NULL;
  CREATE INDEX tripsByHaul ON trips (haulId);
  CREATE UNIQUE INDEX oneActiveTrip ON trips (status) WHERE status = 'active';

  CREATE TABLE segments (
    id TEXT AS (tripId || '-' || jurisdiction),
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    jurisdiction TEXT NOT NULL,
    miles INTEGER NOT NULL CHECK (miles >= 0),
    source TEXT NOT NULL,
    typedKm INTEGER,
    measuredMiles REAL,
    enteredAt INTEGER,
    PRIMARY KEY (tripId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE gaps (
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fromAt INTEGER NOT NULL,
    toAt INTEGER NOT NULL,
    fromPlace TEXT,
    toPlace TEXT,
    miles INTEGER NOT NULL,
    settled INTEGER NOT NULL,
    PRIMARY KEY (tripId, toAt)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE trackPoints (
    track INTEGER NOT NULL REFERENCES trips (track) ON DELETE CASCADE,
    at INTEGER NOT NULL,
    microLat INTEGER NOT NULL,
    microLon INTEGER NOT NULL,
    accuracyDm INTEGER NOT NULL,
    jurisdiction TEXT,
    PRIMARY KEY (track, at)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE liveTrip (
    tripId TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
    tracking TEXT NOT NULL,
    splitsAt INTEGER NOT NULL,
    borderCheckAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE borderChecks (
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    at INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    jurisdiction TEXT NOT NULL,
    miles REAL NOT NULL,
    tries INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (tripId, at)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    truckId TEXT NOT NULL REFERENCES trucks (id),
    date TEXT NOT NULL,
    quarter TEXT NOT NULL,
    jurisdiction TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    unit TEXT NOT NULL,
    gallons INTEGER NOT NULL CHECK (gallons > 0),
    totalCost INTEGER NOT NULL CHECK (totalCost >= 0),
    pricePerGallon INTEGER NOT NULL,
    vendor TEXT NOT NULL,
    sellerAddress TEXT NOT NULL,
    fuelType TEXT NOT NULL,
    odometer INTEGER
  ) STRICT;
  CREATE UNIQUE INDEX purchasesByQuarter ON purchases (quarter, truckId, id);
  CREATE INDEX purchasesByTruck ON purchases (truckId, date);
  CREATE INDEX purchaseOdometers ON purchases (truckId, date, odometer) WHERE odometer IS NOT NULL;

  CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    fuelPurchaseId TEXT NOT NULL UNIQUE REFERENCES purchases (id) ON DELETE CASCADE,
    fileUri TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    capturedAt INTEGER NOT NULL,
    lost INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE reviewItems (
    id TEXT PRIMARY KEY,
    tripId TEXT,
    purchaseId TEXT,
    -- Copies of the record's, so that items are counted without it. Foreign keys keep them in step.
    quarter TEXT NOT NULL,
    truckId TEXT NOT NULL,
    recordType TEXT AS (iif(tripId IS NULL, 'fuel', 'trip')),
    recordId TEXT AS (coalesce(tripId, purchaseId)),
    reason TEXT NOT NULL,
    state TEXT NOT NULL,
    note TEXT NOT NULL,
    finding TEXT NOT NULL,
    CHECK ((tripId IS NULL) <> (purchaseId IS NULL)),
    UNIQUE (tripId, reason),
    UNIQUE (purchaseId, reason),
    FOREIGN KEY (quarter, truckId, tripId) REFERENCES trips (quarter, truckId, id)
      ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (quarter, truckId, purchaseId) REFERENCES purchases (quarter, truckId, id)
      ON UPDATE CASCADE ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX openItems ON reviewItems (state, quarter, truckId) WHERE state = 'open';

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pro INTEGER NOT NULL,
    productId TEXT NOT NULL,
    expiresAt TEXT,
    lastCheckedAt INTEGER NOT NULL
  ) STRICT;
  `,
];

/** Brings a database up to date, all or nothing. One from a newer release is left untouched. */
export async function migrate(db: Database): Promise<void> {
  const version =
    (await one<{ user_version: number }>(db, 'PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'These records were saved by a newer version of Quartermile. Update the app to open them.',
    );
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(db, async () => {
    for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
