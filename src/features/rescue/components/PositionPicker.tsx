import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { KmPost, KmPostFields } from '../../../domain/kmPostInput';
import {
  getKmPostPosition,
  getRoadPoint,
  getSectionPosition,
  type ReportedPosition,
} from '../../../domain/reportedPosition';
import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import type { Direction } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FormScreen } from '../../../shared/components/FormScreen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { EMERGENCY_NUMBER } from '../../../shared/constants/emergency';
import { colors } from '../../../shared/constants/theme';
import type { RescueDetails } from '../../../store/rescueStore';
import { createKmPostFormSchema } from '../utils/rescueFormSchemas';
import { DirectionField } from './DirectionField';
import { EmergencyCallButton } from './EmergencyCallButton';
import { KmPostInputs } from './KmPostInputs';
import { SectionChoices } from './SectionChoices';

const METHODS = ['kmPost', 'section'] as const;

interface GpsPositionButtonProps {
  onSelect: (position: ReportedPosition) => void;
}

function GpsPositionButton({ onSelect }: GpsPositionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const position = useGpsPosition().current;
  if (!position) {
    return null;
  }
  return (
    <Button
      variant="plain"
      icon="crosshairs-gps"
      label={t('rescue.picker.useGps')}
      onPress={() => onSelect(position)}
    />
  );
}

export type PositionSelection = Pick<RescueDetails, 'position' | 'direction'>;

interface PositionPickerProps {
  initialDirection: Direction | null;
  onSelect: (selection: PositionSelection) => void;
  onCancel: () => void;
}

/** A step of the rescue screen, not a sheet, so that it never covers the emergency call. */
export function PositionPicker({
  initialDirection,
  onSelect,
  onCancel,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const network = useRoadNetwork();
  const [direction, setDirection] = useState(initialDirection);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('kmPost');
  const kmPostForm = useForm<KmPostFields, unknown, KmPost>({
    defaultValues: { km: '', line: null },
    resolver: zodResolver(createKmPostFormSchema(t, network)),
  });
  const hasRoad = network.routes.length > 0;

  usePreventRemove(true, onCancel);

  function selectPosition(position: ReportedPosition): void {
    onSelect({ position, direction });
  }

  function selectKmPost(kmPost: KmPost): void {
    selectPosition(getKmPostPosition(network, getRoadPoint(network, kmPost, direction)));
  }

  const submitKmPost = (): void => void kmPostForm.handleSubmit(selectKmPost)();
  const footer = (
    <>
      {hasRoad && method === 'kmPost' && (
        <Button label={t('rescue.picker.useKm')} icon="check" onPress={submitKmPost} />
      )}
      <EmergencyCallButton />
    </>
  );

  return (
    <FormScreen title={t('rescue.picker.title')} footer={footer}>
      {hasRoad ? (
        <FormProvider {...kmPostForm}>
          <DirectionField position={null} value={direction} onChange={setDirection} />
          <SegmentedControl
            label={t('rescue.picker.method')}
            options={METHODS.map(value => ({ value, label: t(`rescue.picker.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
          {method === 'kmPost' ? (
            <KmPostInputs onSubmit={submitKmPost} />
          ) : (
            <SectionChoices
              direction={direction}
              onSelect={segment => selectPosition(getSectionPosition(network, segment))}
            />
          )}
        </FormProvider>
      ) : (
        <EmptyState
          icon="map-marker-question-outline"
          color={colors.warning}
          title={t('rescue.picker.noRoad')}
          message={t('rescue.picker.noRoadHint', { number: EMERGENCY_NUMBER })}
        />
      )}
      <GpsPositionButton onSelect={selectPosition} />
    </FormScreen>
  );
}
