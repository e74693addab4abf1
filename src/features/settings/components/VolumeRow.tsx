import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toast';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';

const FULL_VOLUME_PCT = 100;
const VOLUME_STEP_PCT = 5;

export function VolumeRow(): ReactElement {
  const { t } = useTranslation();
  const { driving } = useRuntime();
  const { changeSetting } = useRuntime().settings;
  const volumePct = useSettings(settings => Math.round(settings.volume * FULL_VOLUME_PCT));

  async function playTestTone(): Promise<void> {
    const hasPlayed = await driving.playTestTone();
    if (!hasPlayed) {
      showToast(t('settings.testToneFailed'), 'volume-off');
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="rowTitle" style={styles.title}>
          {t('settings.volume')}
        </Text>
        <Touchable onPress={() => void playTestTone()} style={styles.test}>
          <Icon name="play" size={20} color={colors.accent} />
          <Text variant="button" color={colors.accent}>
            {t('settings.testTone')}
          </Text>
        </Touchable>
      </View>
      <View style={styles.line}>
        <Icon name={volumePct === 0 ? 'volume-off' : 'volume-low'} color={colors.textMuted} />
        <Slider
          accessibilityLabel={t('settings.volume')}
          aria-valuenow={volumePct}
          value={volumePct}
          maximumValue={FULL_VOLUME_PCT}
          step={VOLUME_STEP_PCT}
          onValueChange={value => changeSetting('volume', value / FULL_VOLUME_PCT)}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.white}
          style={styles.slider}
        />
        <Icon name="volume-high" color={colors.textMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  test: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET_DP },
});
