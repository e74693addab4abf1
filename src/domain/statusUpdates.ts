interface StatusRecord {
  status: string;
  /** The server's time of the status. Null while the status is the phone's own. */
  statusUpdatedAt: string | null;
}

/** Compares only server times, because the phone's clock may be wrong. */
export function isNewerStatus(update: { statusUpdatedAt: string }, record: StatusRecord): boolean {
  if (record.statusUpdatedAt === null) {
    return true;
  }
  const differenceMs = Date.parse(update.statusUpdatedAt) - Date.parse(record.statusUpdatedAt);
  // A status that was stored as `unknown` may be known after an update of the app.
  return record.status === 'unknown' ? differenceMs >= 0 : differenceMs > 0;
}
