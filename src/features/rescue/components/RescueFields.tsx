import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { getDirections } from '../../../domain/roadOrder';
import type { StatedPosition } from '../../../domain/statedPosition';
import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { OptionalDirectionControl } from '../../../shared/components/DirectionControls';
import { FormScreen } from '../../../shared/components/FormScreen';
import { TextField } from '../../../shared/components/TextField';
import type { RescueDetails } from '../../../store/rescueStore';
import { MIN_TALL_WINDOW_HEIGHT_DP } from '../constants';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { EmergencyCallButton } from './EmergencyCallButton';
import { KindField } from './KindField';
import { PositionCard } from './PositionCard';
import { RescueButton } from './RescueButton';
import { RescueConfirmSheet } from './RescueConfirmSheet';

interface RescueFieldsProps {
  /** Null follows the GPS. */
  manualPosition: StatedPosition | null;
  onCorrectPosition: () => void;
  onConfirm: (details: RescueDetails) => void;
}

export function RescueFields({
  manualPosition,
  onCorrectPosition,
  onConfirm,
}: RescueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: staticData } = useStaticDataQuery();
  const { handleSubmit } = useFormContext<RescueFormValues>();
  const { field: direction } = useController<RescueFormValues, 'direction'>({ name: 'direction' });
  const [valuesToConfirm, setValuesToConfirm] = useState<RescueFormValues | null>(null);
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT_DP;
  const gpsPosition = useGpsPosition();
  const position = manualPosition ?? gpsPosition;

  function openConfirmation(values: RescueFormValues): void {
    Keyboard.dismiss();
    setValuesToConfirm(values);
  }

  const rescueButton = (
    <RescueButton isCompact={isCompact} onPress={() => void handleSubmit(openConfirmation)()} />
  );

  return (
    <FormScreen
      title={t('rescue.title')}
      footer={
        <>
          {isCompact && rescueButton}
          <EmergencyCallButton />
        </>
      }
    >
      <PositionCard position={position} direction={direction.value} onCorrect={onCorrectPosition} />
      {staticData && (
        <OptionalDirectionControl
          directions={getDirections(staticData.segments)}
          destinations={staticData.road.destinations}

          value={direction.value}
          onChange={direction.onChange}
        />
      )}
      <KindField />
      <TextField<RescueFormValues>
        name="phone"
        label={t('rescue.phoneLabel')}
        placeholder={t('rescue.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
      {!isCompact && rescueButton}
      {valuesToConfirm && (
        <RescueConfirmSheet
          values={valuesToConfirm}
          position={position}
          onConfirm={onConfirm}
          onCorrectPosition={onCorrectPosition}
          onCancel={() => setValuesToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}
