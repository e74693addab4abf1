import type { TFunction } from 'i18next';

import type { FreshnessState } from '../../../domain/freshness';

/** Why the events on screen may be incomplete. Undefined while they are recent. */
export function formatFreshnessProblem(state: FreshnessState, t: TFunction): string | undefined {
  return state === 'live' || state === 'cached' ? undefined : t(`common.freshness.${state}`);
}
