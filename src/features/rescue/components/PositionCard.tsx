import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportedPosition } from '../../../domain/reportedPosition';
import type { Direction } from '../../../shared/api/types';
import { colors } from '../../../shared/constants/theme';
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
      actions={[{ label: t('rescue.position.correct'), onPress: onCorrect }]}
    />
  );
}
