import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportedPosition } from '../../../domain/reportedPosition';
import { useDirectionChoices } from '../../../hooks/usePositionChoices';
import type { Direction } from '../../../shared/api/types';
import { OptionalDirectionControl } from '../../../shared/components/DirectionControls';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';

interface DirectionFieldProps {
  /** Selects the destinations that the options name. */
  position: ReportedPosition | null;
  value: Direction | null;
  onChange: (direction: Direction | null) => void;
}

/** Renders nothing without road data. */
export function DirectionField({ position, ...props }: DirectionFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const kmPost =
    position && position.km !== null ? { branch: position.branch, km: position.km } : undefined;
  const choices = useDirectionChoices(kmPost);
  if (!choices) {
    return null;
  }
  return (
    <View style={styles.field}>
      <SectionLabel>{t('rescue.directionLabel')}</SectionLabel>
      <OptionalDirectionControl {...choices} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
