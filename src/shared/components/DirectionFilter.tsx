import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Direction, Road } from '../api/types';
import { SegmentedControl } from './SegmentedControl';

export type DirectionChoice = Direction | 'both';

interface DirectionFilterProps {
  road: Road;
  /** In display order. */
  directions: Direction[];
  value: DirectionChoice;
  onChange: (value: DirectionChoice) => void;
}

export function DirectionFilter({
  road,
  directions,
  value,
  onChange,
}: DirectionFilterProps): ReactElement {
  const { t } = useTranslation();
  const directionOptions = directions.map(direction => ({
    value: direction,
    label: t('common.to', { destination: road.destinations[direction] }),
  }));
  return (
    <SegmentedControl<DirectionChoice>
      label={t('common.direction')}
      options={[{ value: 'both', label: t('common.bothDirections') }, ...directionOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
