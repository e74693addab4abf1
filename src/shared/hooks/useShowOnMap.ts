import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { MapSelection, RootStackParamList } from '../types/navigation';

/** Returns a function that goes back to Home and opens the sheet of `selection`. */
export function useShowOnMap(): (selection: MapSelection) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return useCallback(selection => navigation.popTo('Home', { selection }), [navigation]);
}
