import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addBranchLabel } from '../../../domain/alerts/alertLabels';
import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { hudSizes, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/constants/theme';
import type { AlertCardContent } from './alertCardContent';

const PILL_SYMBOL_SIZE_DP = 36;
const TILE_SYMBOL_SIZE_DP = 44;
const TILE_MIN_HEIGHT_DP = 64;

interface CollapsedAlertCardProps extends AlertCardContent {
  /** A pill has only the symbol, so that it leaves a screen's header readable. */
  isPill: boolean;
}

export function CollapsedAlertCard({ isPill, ...content }: CollapsedAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { backgroundColor, color, figure } = content;
  const title = addBranchLabel(content.title, content.branchLabel);
  const label = [title, figure.value, figure.unit].filter(Boolean).join(' ');

  return (
    <View style={[styles.row, isPill ? styles.pill : styles.tile, { backgroundColor }]}>
      <View accessible role="img" aria-label={label} style={[styles.row, styles.summary]}>
        {content.renderSymbol(isPill ? PILL_SYMBOL_SIZE_DP : TILE_SYMBOL_SIZE_DP)}
        {!isPill && (
          <>
            <HudText
              size={hudSizes.subtitle}
              weight="bold"
              color={color}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </HudText>
            <HudNumber {...figure} size={hudSizes.value} color={color} unitColor={color} />
          </>
        )}
      </View>
      <Touchable
        aria-label={t('alerts.dismiss')}
        onPress={content.onDismiss}
        style={styles.dismiss}
      >
        <Icon name="close" color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { alignSelf: 'flex-end', paddingLeft: spacing.sm, borderRadius: radii.round },
  tile: {
    flexGrow: 2,
    minHeight: TILE_MIN_HEIGHT_DP,
    paddingLeft: spacing.sm,
    borderRadius: radii.card,
  },
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  title: { flex: 1 },
  dismiss: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
