import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Direction, Road } from '../api/types';
import type { DirectionChoice } from '../types/listFilters';
import { SegmentedControl } from './SegmentedControl';

interface DirectionControlProps<Value> {
  /** In display order. */
  directions: Direction[];
  destinations: Road['destinations'];
  value: Value;
  onChange: (value: Value) => void;
}

function useDirectionOptions(
  directions: Direction[],
  destinations: Road['destinations'],
): { value: Direction; label: string }[] {
  const { t } = useTranslation();
  return directions.map(direction => ({
    value: direction,
    label: t('common.to', { destination: destinations[direction] }),
  }));
}

export function DirectionControl({
  directions,
  destinations,
  ...props
}: DirectionControlProps<Direction>): ReactElement {
  const { t } = useTranslation();
  const options = useDirectionOptions(directions, destinations);
  return <SegmentedControl label={t('common.direction')} options={options} {...props} />;
}

/** For a list: "Both" comes before the two directions. */
export function DirectionFilter({
  directions,
  destinations,
  ...props
}: DirectionControlProps<DirectionChoice>): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: 'both' as const, label: t('common.bothDirections') },
    ...useDirectionOptions(directions, destinations),
  ];
  return <SegmentedControl label={t('common.direction')} options={options} {...props} />;
}

/** For a form: "Not sure", whose value is null, comes after the two directions. */
export function OptionalDirectionControl({
  directions,
  destinations,
  ...props
}: DirectionControlProps<Direction | null>): ReactElement {
  const { t } = useTranslation();
  const options = [
    ...useDirectionOptions(directions, destinations),
    { value: null, label: t('common.unknownDirection') },
  ];
  return <SegmentedControl label={t('common.direction')} options={options} {...props} />;
}
