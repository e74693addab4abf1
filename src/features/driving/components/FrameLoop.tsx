import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraFrame } from '../../../shared/api/types';
import { GlanceText } from '../../../shared/components/GlanceText';
import { colors, radii, spacing, withOpacity } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useServices } from '../../../shared/services/ServicesContext';
import { useServerNowMs } from '../../../store/hooks/useServerNowMs';
import { StalePill } from '../../cameras/components/StalePill';
import { useFrameIndex } from '../hooks/useFrameIndex';
import { CameraMessage } from './CameraMessage';

interface FrameLoopProps {
  cameraName: string;
  /** Oldest first. */
  frames: CameraFrame[];
  isPlaying: boolean;
}

export function FrameLoop({ cameraName, frames, isPlaying }: FrameLoopProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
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
      <View style={styles.caption}>
        <GlanceText size={18} style={styles.name}>
          {cameraName}
        </GlanceText>
        <GlanceText
          size={18}
          style={styles.time}
        >{`· ${formatTime(visibleFrame.capturedAt)}`}</GlanceText>
        {usableFrames.map(frame => (
          <View
            key={frame.thumbUrl}
            style={[styles.dot, frame === visibleFrame && styles.activeDot]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },

  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: withOpacity(colors.background, 0.65),
  },
  name: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums'] },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.textSecondary },
  activeDot: { width: 18, backgroundColor: colors.white },
});
