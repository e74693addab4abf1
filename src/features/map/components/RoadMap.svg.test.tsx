import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Polyline } from 'react-native-svg';

import { createEvent, createTravelTimes } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { colors } from '../../../shared/constants/theme';

function renderHomeWithoutMapsKey(): Promise<RenderedApp> {
  return renderApp({
    hasMapsKey: false,
    data: {
      events: [createEvent()],
      travelTimes: createTravelTimes({ 'w-alpha-bravo': { speedState: 'queued' } }),
    },
  });
}

function getAccidentLeftDp(): number {
  const marker = screen.getByRole('button', { name: /^Accident/ });
  return Number(StyleSheet.flatten(marker.props.style as ViewStyle).left);
}

it('colours a section by its speed state', async () => {
  await renderHomeWithoutMapsKey();

  const polylines = screen.UNSAFE_getAllByType(Polyline);

  expect(polylines.filter(({ props }) => props.stroke === colors.error)).toHaveLength(1);
});

it("names the road's ends, since there is no base map", async () => {
  await renderHomeWithoutMapsKey();

  expect(screen.getByText('Golf', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens the sheet of a pressed marker', async () => {
  const app = await renderHomeWithoutMapsKey();

  await app.press(/^Accident/);

  expect(screen.getByRole('heading', { name: 'Accident' })).toBeOnTheScreen();
});

it('moves its markers with a drag', async () => {
  const app = await renderHomeWithoutMapsKey();
  const leftDp = getAccidentLeftDp();

  await app.runAction(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: 40 },
      { state: State.END, translationX: 40 },
    ]),
  );

  expect(getAccidentLeftDp()).toBeCloseTo(leftDp + 40);
});
