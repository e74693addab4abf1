import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getKmRange } from '../../../domain/formInput';
import { getDirections, getSegmentsInDrivingOrder } from '../../../domain/roadOrder';
import {
  getKmPostPosition,
  getSectionPosition,
  type StatedPosition,
} from '../../../domain/statedPosition';
import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import type { Direction, StaticData } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { OptionalDirectionControl } from '../../../shared/components/DirectionControls';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FormScreen } from '../../../shared/components/FormScreen';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { RescueDetails } from '../../../store/rescueStore';
import { EMERGENCY_NUMBER } from '../constants';
import { EmergencyCallButton } from './EmergencyCallButton';
import { KmPostForm } from './KmPostForm';

const METHODS = ['kmPost', 'section'] as const;

type SelectPosition = (position: StatedPosition) => void;

function GpsPositionButton({ onSelect }: { onSelect: SelectPosition }): ReactElement | null {
  const { t } = useTranslation();
  const position = useGpsPosition();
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
  staticData: StaticData;
  direction: Direction | null;
  onDirectionChange: (direction: Direction | null) => void;
  onSelect: SelectPosition;
}

function RoadFields({
  staticData: { road, segments },
  direction,
  onDirectionChange,
  onSelect,
}: RoadFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatKmRange } = useFormatter();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('kmPost');
  const directions = getDirections(segments);

  return (
    <>
      <OptionalDirectionControl
        directions={directions}
        destinations={road.destinations}

        value={direction}
        onChange={onDirectionChange}
      />
      <SegmentedControl
        label={t('rescue.picker.method')}
        options={METHODS.map(value => ({ value, label: t(`rescue.picker.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'kmPost' ? (
        <KmPostForm
          kmRange={getKmRange(segments)}
          onSubmit={km => onSelect(getKmPostPosition(segments, km, direction))}
        />
      ) : (
        <RowGroup>
          {getSegmentsInDrivingOrder(segments, direction ?? directions[0]).map(segment => (
            <ListRow
              key={segment.id}
              title={`${segment.fromJunction} – ${segment.toJunction}`}
              subtitle={t('common.km', { km: formatKmRange(segment.startKm, segment.endKm) })}
              onPress={() => onSelect(getSectionPosition(segments, segment))}
            />
          ))}
        </RowGroup>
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
  const { data: staticData } = useStaticDataQuery();
  const [direction, setDirection] = useState(initialDirection);
  const selectPosition: SelectPosition = position => onSelect({ position, direction });
  usePreventRemove(true, onCancel);

  return (
    <FormScreen title={t('rescue.picker.title')} footer={<EmergencyCallButton />}>
      {staticData?.segments.length ? (
        <RoadFields
          staticData={staticData}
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
