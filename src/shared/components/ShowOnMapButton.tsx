import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowOnMap } from '../hooks/useShowOnMap';
import type { MapSelection } from '../types/navigation';
import { Button } from './Button';

export function ShowOnMapButton({ selection }: { selection: MapSelection }): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <Button
      variant="secondary"
      icon="map-outline"
      label={t('common.showOnMap')}
      onPress={() => showOnMap(selection)}
    />
  );
}
