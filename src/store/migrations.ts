/** The version and history of one stored value's format. */
export interface VersionedFormat {
  version: number;
  /**
   * `migrations[n]` converts version n - 1 to version n. A version that only adds fields needs no
   * entry, because validation supplies their defaults.
   */
  migrations?: Partial<Record<number, (stored: unknown) => unknown>>;
}

/** A value from a later version, as after a downgrade, is returned unchanged. */
export function migrateValue(
  stored: unknown,
  storedVersion: number,
  { version, migrations = {} }: VersionedFormat,
): unknown {
  let value = stored;
  for (let nextVersion = storedVersion + 1; nextVersion <= version; nextVersion += 1) {
    value = migrations[nextVersion]?.(value) ?? value;
  }
  return value;
}
