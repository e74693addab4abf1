interface StatusRecord {
  id: string;
  /** The server's time of the status. Null while the status is the phone's own. */
  statusUpdatedAt: string | null;
}

/** Compares only server times, because the phone's clock may be wrong. */
export function isNewerStatus(
  update: { id: string; statusUpdatedAt: string },
  record: StatusRecord,
): boolean {
  if (update.id !== record.id) {
    return false;
  }
  return (
    record.statusUpdatedAt === null ||
    Date.parse(update.statusUpdatedAt) > Date.parse(record.statusUpdatedAt)
  );
}
