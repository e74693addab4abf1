import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  getGlow,
  hudSizes,
  radii,
  spacing,
  withOpacity,
} from '../../../shared/constants/theme';
import type { AlertCardContent } from './alertCardContent';

const SYMBOL_SIZE_DP = 88;
const TRACK_HEIGHT_DP = 8;
const DISMISS_HEIGHT_DP = 52;
/** Longer texts take a smaller size, so that they fit a small phone without being cut. */
const MAX_LARGE_TITLE_LENGTH = 17;
const MAX_LARGE_ADVICE_LINE_LENGTH = 16;

/** A last word alone on its line can reverse the advice: "do not / overtake". */
function joinLastWords(text: string): string {
  return text.replace(/( \S+) (\S+)$/, '$1\u00a0$2');
}

export function FullAlertCard(content: AlertCardContent): ReactElement {
  const { t } = useTranslation();
  const { backgroundColor, color, title, branchLabel, adviceCaption, advice } = content;
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  const adviceLineCount = adviceCaption === undefined ? 2 : 1;
  const isAdviceLong = advice.length > MAX_LARGE_ADVICE_LINE_LENGTH * adviceLineCount;

  return (
    <View style={[styles.card, { backgroundColor }, getGlow(backgroundColor)]}>
      <View style={styles.row}>
        {content.renderSymbol(SYMBOL_SIZE_DP)}
        <View style={styles.fill}>
          <HudText
            size={isTitleLong ? hudSizes.subtitle : hudSizes.title}
            weight="bold"
            color={color}
            numberOfLines={2}
          >
            {title}
          </HudText>
          <HudNumber {...content.figure} size={hudSizes.display} color={color} unitColor={color} />
        </View>
      </View>
      <View style={styles.row}>
        {branchLabel !== null && (
          <HudText size={hudSizes.subtitle} weight="bold" color={color} style={styles.branch}>
            {branchLabel}
          </HudText>
        )}
        <View style={[styles.fill, styles.track]}>
          <View
            style={[
              styles.progress,
              { backgroundColor: color, width: `${content.progress * 100}%` },
            ]}
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          {adviceCaption !== undefined && (
            <HudText size={hudSizes.body} color={color} numberOfLines={2}>
              {adviceCaption}
            </HudText>
          )}
          <HudText
            size={isAdviceLong ? hudSizes.subtitle : hudSizes.title}
            weight="bold"
            color={color}
            numberOfLines={3}
          >
            {joinLastWords(advice)}
          </HudText>
        </View>
        <Touchable onPress={content.onDismiss} style={styles.dismiss}>
          <HudText size={hudSizes.body} weight="bold" color={color}>
            {t('alerts.dismiss')}
          </HudText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  branch: { flexShrink: 1 },
  track: {
    height: TRACK_HEIGHT_DP,
    marginVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.black, 0.3),
  },
  progress: { minWidth: TRACK_HEIGHT_DP, height: TRACK_HEIGHT_DP, borderRadius: radii.round },
  dismiss: {
    height: DISMISS_HEIGHT_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.black, 0.25),
  },
});
