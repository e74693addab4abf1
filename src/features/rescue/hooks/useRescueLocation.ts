import { useState } from 'react';

import type { ReportedPosition } from '../../../domain/reportedPosition';
import { useTracking } from '../../../hooks/useAppStore';
import { type LastKnownPosition, useGpsPosition } from '../../../hooks/useGpsPosition';
import type { Direction } from '../../../shared/api/types';
import { isRescueConfirmed, type StoredRescue } from '../../../store/rescueStore';

export interface RescueLocation {
  position: ReportedPosition | null;
  /** The position that can be offered while `position` is null. */
  lastKnown: LastKnownPosition | null;
  direction: Direction | null;
  /** A manual position stays. Any other is replaced whenever there is a current fix. */
  selectPosition: (position: ReportedPosition) => void;
  selectDirection: (direction: Direction | null) => void;
}

/**
 * Follows the GPS and tracking until the driver chooses. A confirmed `request` keeps its position
 * and direction, so that an edit of its phone number does not move it.
 */
export function useRescueLocation(request?: StoredRescue): RescueLocation {
  const gps = useGpsPosition();
  const trackedDirection = useTracking(tracking => tracking.position?.direction ?? null);
  const isConfirmed = request !== undefined && isRescueConfirmed(request);
  const initialPosition = request?.details.position ?? null;
  const initialDirection = request?.details.direction ?? null;

  const [selectedPosition, setSelectedPosition] = useState(initialPosition);
  const [isFollowingGps, setIsFollowingGps] = useState(
    !isConfirmed && initialPosition?.source !== 'manual',
  );
  const [selectedDirection, setSelectedDirection] = useState(initialDirection);
  const [isFollowingTracking, setIsFollowingTracking] = useState(
    !isConfirmed && initialDirection === null,
  );

  // A current fix clears `selectedPosition`, which would otherwise reappear at the next GPS gap.
  if (isFollowingGps && gps.current && selectedPosition) {
    setSelectedPosition(null);
  }

  return {
    position: isFollowingGps ? (gps.current ?? selectedPosition) : selectedPosition,
    lastKnown: gps.lastKnown,
    direction: isFollowingTracking ? trackedDirection : selectedDirection,
    selectPosition: position => {
      setSelectedPosition(position);
      setIsFollowingGps(position.source === 'gps');
    },
    selectDirection: direction => {
      setSelectedDirection(direction);
      setIsFollowingTracking(false);
    },
  };
}
