import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../../hooks/useRuntime';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { CameraFrame } from '../../../shared/api/types';
import { StalePill } from '../../cameras/components/StalePill';
import { useFrameIndex } from '../hooks/useFrameIndex';
import { CameraMessage } from './CameraMessage';
import { FrameCaption } from './FrameCaption';

interface FrameLoopProps {
  cameraName: string;
  /** Oldest first. */
  frames: CameraFrame[];
  isPlaying: boolean;
}

export function FrameLoop({ cameraName, frames, isPlaying }: FrameLoopProps): ReactElement {
  const { t } = useTranslation();

  const { apiBaseUrl } = useServices();
  const nowMs = useServerNowMs();
  const isMotionReduced = useReducedMotion();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);

  const usableFrames = frames.filter(frame => !failedUrls.includes(frame.thumbUrl));
  const frameIndex = useFrameIndex(usableFrames.length, isPlaying && !isMotionReduced);
  const latestFrame = usableFrames.at(-1);
  const visibleFrame = isMotionReduced ? latestFrame : usableFrames[frameIndex];

  if (!latestFrame || !visibleFrame) {
    return <CameraMessage icon="image-off-outline" message={t('common.imageUnavailable')} />;
  }
  return (
    <>
      {/* Every frame stays mounted, so that it is downloaded and decoded once. */}
      {usableFrames.map(frame => (
        <Image
          key={frame.thumbUrl}
          accessible
          accessibilityLabel={t('driving.cameraImage', { name: cameraName })}
          aria-hidden={frame !== visibleFrame}
          fadeDuration={0}
          source={{ uri: apiBaseUrl + frame.thumbUrl }}
          onError={() => setFailedUrls(urls => [...urls, frame.thumbUrl])}
          style={[StyleSheet.absoluteFill, frame !== visibleFrame && styles.hidden]}
        />
      ))}
      <StalePill capturedAt={latestFrame.capturedAt} nowMs={nowMs} />
      <FrameCaption cameraName={cameraName} frames={usableFrames} visibleFrame={visibleFrame} />
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
