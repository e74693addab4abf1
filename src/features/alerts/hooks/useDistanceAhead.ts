import { useTracking } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { Quantity } from '../../../shared/utils/formatter';

interface DistanceFormatter {
  getDistanceQuantity: (distanceM: number) => Quantity;
  formatDistance: (distanceM: number) => string;
}

/** Formats a distance from the driver, as "~480 m" while the position is an estimate. */
export function useDistanceAhead(): DistanceFormatter {
  const formatter = useFormatter();
  const prefix = useTracking(({ signal }) => (signal === 'measured' ? '' : '~'));
  return {
    getDistanceQuantity: distanceM => {
      const { value, unit } = formatter.getDistanceQuantity(distanceM);
      return { value: prefix + value, unit };
    },
    formatDistance: distanceM => prefix + formatter.formatDistance(distanceM),
  };
}
