import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
import { DirectionField } from './DirectionField';
import { EmergencyCallButton } from './EmergencyCallButton';
import { KmPostForm } from './KmPostForm';
import { SectionChoices } from './SectionChoices';

const METHODS = ['kmPost', 'section'] as const;

type SelectPosition = (position: ReportedPosition) => void;

function GpsPositionButton({ onSelect }: { onSelect: SelectPosition }): ReactElement | null {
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

interface RoadFieldsProps {
  direction: Direction | null;
  onDirectionChange: (direction: Direction | null) => void;
  onSelect: SelectPosition;
}

function RoadFields({ direction, onDirectionChange, onSelect }: RoadFieldsProps): ReactElement {
  const { t } = useTranslation();
  const network = useRoadNetwork();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('kmPost');

  return (
    <>
      <DirectionField position={null} value={direction} onChange={onDirectionChange} />
      <SegmentedControl
        label={t('rescue.picker.method')}
        options={METHODS.map(value => ({ value, label: t(`rescue.picker.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'kmPost' ? (
        <KmPostForm
          onSubmit={kmPost =>
            onSelect(getKmPostPosition(network, getRoadPoint(network, kmPost, direction)))
          }
        />
      ) : (
        <SectionChoices
          direction={direction}
          onSelect={segment => onSelect(getSectionPosition(network, segment))}
        />
      )}
    </>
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
  const hasRoad = useRoadNetwork().routes.length > 0;
  const [direction, setDirection] = useState(initialDirection);
  const selectPosition: SelectPosition = position => onSelect({ position, direction });
  usePreventRemove(true, onCancel);

  return (
    <FormScreen title={t('rescue.picker.title')} footer={<EmergencyCallButton />}>
      {hasRoad ? (
        <RoadFields
          direction={direction}
          onDirectionChange={setDirection}
          onSelect={selectPosition}
        />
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
