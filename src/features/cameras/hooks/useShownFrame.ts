import { useState } from 'react';

export interface ShownFrame {
  /** The capture time of the picture on screen. Null when the camera has none. */
  capturedAt: string | null;
  /** For `RemoteImage`. */
  onLoad: () => void;
}

/** The previous picture stays on screen until the latest has loaded, and so does its time. */
export function useShownFrame(latestCapturedAt: string | null): ShownFrame {
  const [loadedCapturedAt, setLoadedCapturedAt] = useState(latestCapturedAt);
  return {
    capturedAt: latestCapturedAt === null ? null : (loadedCapturedAt ?? latestCapturedAt),
    onLoad: () => setLoadedCapturedAt(latestCapturedAt),
  };
}
