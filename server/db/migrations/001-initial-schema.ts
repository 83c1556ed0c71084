// Timestamps are milliseconds since the Unix epoch. A `sequence` column is the insertion order.
export const INITIAL_SCHEMA = `
  -- A B-tree page split can leave copies of rows in free space, which secure_delete never clears.
  -- To keep one erasable copy of each hash, this table is append-only and only a prefix is indexed.
  CREATE TABLE devices (
    device_key INTEGER PRIMARY KEY,
    id_hash    BLOB NOT NULL
  ) STRICT;
  CREATE INDEX devices_by_hash_prefix ON devices (substr(id_hash, 1, 2));

  CREATE TABLE stations (
    sequence      INTEGER PRIMARY KEY,
    id            TEXT NOT NULL UNIQUE,
    name          TEXT NOT NULL,
    brand         TEXT,
    lat           REAL NOT NULL,
    lng           REAL NOT NULL,
    town          TEXT,
    address       TEXT,
    osm_ref       TEXT UNIQUE,
    search_text   TEXT NOT NULL,
    device_key    INTEGER REFERENCES devices, -- NULL if imported, or if the device was erased
    created_at_ms INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX stations_by_position ON stations (lat, lng);
  CREATE INDEX stations_by_device ON stations (device_key) WHERE device_key IS NOT NULL;

  CREATE TABLE price_reports (
    sequence      INTEGER PRIMARY KEY,
    id            TEXT NOT NULL UNIQUE,
    station_id    TEXT NOT NULL REFERENCES stations (id) ON DELETE CASCADE,
    fuel_type     TEXT NOT NULL,
    price_cents   INTEGER NOT NULL,
    device_key    INTEGER NOT NULL REFERENCES devices,
    created_at_ms INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX price_reports_by_station ON price_reports (station_id, fuel_type, created_at_ms);
  CREATE INDEX price_reports_by_device ON price_reports (device_key, created_at_ms);

  -- Keyed by the report's sequence, so that the confirmations of recent reports share a few pages.
  CREATE TABLE confirmations (
    report_sequence INTEGER NOT NULL REFERENCES price_reports ON DELETE CASCADE,
    device_key      INTEGER NOT NULL REFERENCES devices,
    id              TEXT NOT NULL UNIQUE,
    created_at_ms   INTEGER NOT NULL,
    PRIMARY KEY (report_sequence, device_key)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX confirmations_by_device ON confirmations (device_key);

  CREATE TABLE report_tombstones (
    device_key     INTEGER NOT NULL REFERENCES devices,
    report_id      TEXT NOT NULL,
    reported_at_ms INTEGER, -- NULL if the report was deleted before it arrived
    expires_at_ms  INTEGER NOT NULL,
    PRIMARY KEY (device_key, report_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX report_tombstones_by_expiry ON report_tombstones (expires_at_ms);

  -- One row for each station and fuel; the price columns are NULL while there is no report.
  -- The key order lets an area query read one contiguous range, with no join.
  CREATE TABLE current_prices (
    fuel_type           TEXT NOT NULL,
    lat                 REAL NOT NULL,
    lng                 REAL NOT NULL,
    station_id          TEXT NOT NULL REFERENCES stations (id) ON DELETE CASCADE,
    price_cents         INTEGER,
    last_activity_at_ms INTEGER,
    listing_json        TEXT NOT NULL, -- the contract's Listing, serialized
    PRIMARY KEY (fuel_type, lat, lng, station_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX current_prices_by_activity
    ON current_prices (fuel_type, last_activity_at_ms, price_cents)
    WHERE last_activity_at_ms IS NOT NULL;
`;
