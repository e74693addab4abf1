import type { InitialState } from '@react-navigation/native';

import type { RootStackParamList } from '../../src/shared/types/navigation';

type RouteName = keyof RootStackParamList;

/** A route's name, or its name with its parameters. */
export type InitialRoute =
  RouteName | { [Name in RouteName]: { name: Name; params: RootStackParamList[Name] } }[RouteName];

/** The stack that a driver has on `route`: it lies above Home, so that Back works. */
export function createInitialState(initialRoute: InitialRoute): InitialState {
  const route = typeof initialRoute === 'string' ? { name: initialRoute } : initialRoute;
  const isRoot = route.name === 'Home' || route.name === 'Onboarding';
  return { routes: isRoot ? [route] : [{ name: 'Home' }, route] };
}
