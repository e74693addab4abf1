import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSelection, RootStackParamList } from '../types/navigation';
import { Button } from './Button';

export function ShowOnMapButton({ selection }: { selection: MapSelection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (
    <Button
      variant="secondary"
      icon="map-outline"
      label={t('common.showOnMap')}
      onPress={() => navigation.popTo('Home', { selection })}
    />
  );
}
