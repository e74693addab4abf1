import type { FailureKind } from '../api/apiError';

export interface Freshness {
  /** `failed` only when there is no cached data to show. */
  phase: 'loading' | 'failed' | 'ready';
  /** False when offline, after a failed refresh, or when the data is old. */
  isLive: boolean;
  /** The oldest fetch time among the queries. Meaningful when `phase` is `ready`. */
  updatedAtMs: number;
}

export interface QueryStatus extends Freshness {
  /** Meaningful when `phase` is `failed`. */
  failureKind: FailureKind;
  /** True during a refresh that the driver asked for, not during a poll. */
  isRefreshing: boolean;
  refresh: () => void;
}
