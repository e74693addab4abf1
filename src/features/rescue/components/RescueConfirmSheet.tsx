import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatedPosition } from '../../../domain/statedPosition';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import type { RescueDetails } from '../../../store/rescueStore';
import { KIND_ICONS } from '../constants';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { EmergencyCallButton } from './EmergencyCallButton';
import { PositionCard } from './PositionCard';

interface RescueConfirmSheetProps {
  values: RescueFormValues;
  position: StatedPosition | null;
  onConfirm: (details: RescueDetails) => void;
  onCorrectPosition: () => void;
  onCancel: () => void;
}

export function RescueConfirmSheet({
  values,
  position,
  onConfirm,
  onCorrectPosition,
  onCancel,
}: RescueConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onCancel}>
      <Text role="heading" variant="title">
        {t('rescue.confirm.title')}
      </Text>
      <ListRow
        icon={KIND_ICONS[values.kind]}
        iconColor={colors.error}
        title={t(`rescue.kind.${values.kind}`)}
        subtitle={t('rescue.confirm.callback', { phone: values.phone })}
      />
      <PositionCard
        position={position}
        direction={values.direction}
        onCorrect={onCorrectPosition}
      />
      <Button
        variant="danger"
        label={t('rescue.confirm.send')}
        caption={position ? undefined : t('rescue.errors.position')}
        icon="lifebuoy"
        disabled={!position}
        onPress={() => position && onConfirm({ ...values, position })}
      />
      <EmergencyCallButton />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
