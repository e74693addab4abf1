import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../shared/constants/units';

const FRAME_DURATION_MS = SECOND_MS;

export function useFrameIndex(frameCount: number, isPlaying: boolean): number {
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return tickCount % frameCount;
}
