import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import type { RescueDetails } from '../../../store/rescueStore';
import { KIND_ICONS } from '../constants';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { DirectionField } from './DirectionField';
import { EmergencyCallButton } from './EmergencyCallButton';
import { FormPositionCard } from './FormPositionCard';
import type { RescueFieldsProps } from './RescueFields';

interface RescueConfirmSheetProps extends RescueFieldsProps {
  values: RescueFormValues;
  onConfirm: (details: RescueDetails) => void;
  onCancel: () => void;
}

export function RescueConfirmSheet({
  values,
  location,
  onEnterPosition,
  onConfirm,
  onCancel,
}: RescueConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { position, direction } = location;
  // The question stays once it is answered, so that the buttons below it do not move.
  const [wasDirectionUnknown] = useState(direction === null);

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
      <FormPositionCard location={location} onEnter={onEnterPosition} />
      {wasDirectionUnknown && (
        <DirectionField position={position} value={direction} onChange={location.selectDirection} />
      )}
      <Button
        variant="danger"
        label={t('rescue.confirm.send')}
        caption={position ? undefined : t('rescue.errors.position')}
        icon="lifebuoy"
        disabled={!position}
        onPress={() => position && onConfirm({ ...values, position, direction })}
      />
      <EmergencyCallButton />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
