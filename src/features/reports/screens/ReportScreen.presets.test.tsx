import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';

const TEXT_LABEL = 'What did you see?';

function pressPreset(app: RenderedApp, name: string): Promise<void> {
  return app.press(screen.getByRole('checkbox', { name }));
}

it.each([
  ['Stopped vehicle', 'hazard', 'stopped_vehicle'],
  ['Wrong-way driver', 'hazard', 'wrong_way_driver'],
  ['Object on the road', 'debris', 'obstacle'],
  ['Person or animal', 'hazard', 'person_or_animal'],
])('"%s" is ready to send after one tap', async (name, category, subtype) => {
  const app = await renderApp({ route: 'Report' });

  await pressPreset(app, name);
  await app.press('Send report');

  expect(app.server.data.reports).toMatchObject([{ category, subtype }]);
});

it("replaces the previous preset's text and keeps the driver's", async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText(TEXT_LABEL, 'Left lane.');
  await pressPreset(app, 'Stopped vehicle');

  await pressPreset(app, 'Object on the road');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
    'There is an object on the road. Left lane.',
  );
});

it('is deselected by another category', async () => {
  const app = await renderApp({ route: 'Report' });
  await pressPreset(app, 'Wrong-way driver');

  await app.press(screen.getByRole('radio', { name: 'Signage' }));

  expect(screen.getByRole('checkbox', { name: 'Wrong-way driver' })).not.toBeChecked();
});
