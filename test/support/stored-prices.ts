/** Returns the cents of every report in the database of `server`, oldest first. */
export function listStoredPrices(server) {
  return server.database
    .prepare('SELECT price_cents FROM price_reports ORDER BY sequence')
    .pluck()
    .all();
}
