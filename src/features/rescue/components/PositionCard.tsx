import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportedPosition } from '../../../domain/reportedPosition';
import type { Direction } from '../../../shared/api/types';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { usePositionText } from '../hooks/usePositionText';
import { PositionCardLayout } from './PositionCardLayout';

interface PositionCardProps {
  position: ReportedPosition;
  direction: Direction | null;
  onCorrect: () => void;
}

export function PositionCard({ position, direction, onCorrect }: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PositionCardLayout
      {...usePositionText(position, direction)}
      icon={position.source === 'gps' ? 'map-marker' : 'map-marker-account'}
      color={colors.accent}
      titleAccessory={
        <Touchable
          aria-label={t('rescue.position.correct')}
          onPress={onCorrect}
          style={styles.correctButton}
        >
          <Text variant="noteStrong" color={colors.accent}>
            {t('rescue.position.correctShort')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The negative margins give a full touch target without making the title's line taller.
  correctButton: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
