import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraFrame } from '../../../shared/api/types';
import { HudText } from '../../../shared/components/HudText';
import { colors, hudSizes, radii, spacing, withOpacity } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface FrameCaptionProps {
  cameraName: string;
  frames: CameraFrame[];
  visibleFrame: CameraFrame;
}

/** Lies over the bottom of the image. The dots take a second line before the name is shortened. */
export function FrameCaption({
  cameraName,
  frames,
  visibleFrame,
}: FrameCaptionProps): ReactElement {
  const { formatTime } = useFormatter();
  const timeText = `· ${formatTime(visibleFrame.capturedAt)}`;

  return (
    <View style={styles.caption}>
      <View style={styles.group}>
        <HudText size={hudSizes.body} style={styles.name}>
          {cameraName}
        </HudText>
        <HudText size={hudSizes.body} style={styles.time}>
          {timeText}
        </HudText>
      </View>
      <View style={styles.group}>
        {frames.map(frame => (
          <View
            key={frame.thumbUrl}
            style={[styles.dot, frame === visibleFrame && styles.activeDot]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: withOpacity(colors.background, 0.65),
  },
  group: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.textSecondary },
  activeDot: { width: 18, backgroundColor: colors.white },
});
