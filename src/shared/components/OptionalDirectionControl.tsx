import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Direction, Road } from '../api/types';
import { SegmentedControl } from './SegmentedControl';

interface OptionalDirectionControlProps {
  directions: Direction[];
  destinations: Road['destinations'];
  /** The label of the null value. */
  unknownLabel: string;
  value: Direction | null;
  onChange: (direction: Direction | null) => void;
}

export function OptionalDirectionControl({
  directions,
  destinations,
  unknownLabel,
  value,
  onChange,
}: OptionalDirectionControlProps): ReactElement {
  const { t } = useTranslation();
  const options = directions.map(direction => ({
    value: direction,
    label: t('common.to', { destination: destinations[direction] }),
  }));
  return (
    <SegmentedControl
      label={t('common.direction')}
      options={[...options, { value: null, label: unknownLabel }]}
      value={value}
      onChange={onChange}
    />
  );
}
