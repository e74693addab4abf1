import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';

const TEXT_LABEL = 'What did you see?';
const KM_LABEL = 'Kilometre (optional)';
const VALID_TEXT = 'Lorry tyre in the right lane.';

function addPhotos(app: RenderedApp, count: number): Promise<void> {
  app.fakes.photos.pickerResult = count;
  return app.press('Gallery');
}

it('acceptance check 8: a report with 2 photos is sending offline, and pending on reconnection', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.setOnline(false);
  await app.enterText(TEXT_LABEL, VALID_TEXT);
  await addPhotos(app, 2);

  await app.press('Send report');
  expect(screen.getByRole('heading', { name: 'My reports' })).toBeOnTheScreen();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  await app.setOnline(true);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(app.server.data.reports.map(report => report.photoUrls.length)).toEqual([2]);
});

it('acceptance check 9: a text of 5 characters is blocked with a length message', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText(TEXT_LABEL, 'Tyres');

  await app.press('Send report');

  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(app.server.getRequests('/reports')).toEqual([]);
});

it("announces a field's error to a screen reader", async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText(TEXT_LABEL, 'Tyres');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await app.press('Send report');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Write at least 10 characters.',
  );
});

it('sends the value of every field', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.press(screen.getByRole('radio', { name: 'Signage' }));
  await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));
  await app.enterText(KM_LABEL, '12,5');
  await app.enterText(TEXT_LABEL, VALID_TEXT);
  await app.enterText('Contact phone (optional)', '000 111 222');

  await app.press('Send report');

  expect(app.server.data.reports).toMatchObject([
    { category: 'signage', direction: 'E', km: 12.5, text: VALID_TEXT, contactPhone: '000111222' },
  ]);
});

it('says so and keeps the form when the report cannot be saved', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText(TEXT_LABEL, VALID_TEXT);
  app.fakes.storage.writes.shouldFail = true;

  await app.press('Send report');

  expect(screen.getByText(/^Your report was not saved or sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(VALID_TEXT);
  expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
});

it('sends the report once there is space again', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText(TEXT_LABEL, VALID_TEXT);
  app.fakes.storage.writes.shouldFail = true;
  await app.press('Send report');
  app.fakes.storage.writes.shouldFail = false;

  await app.press('Send report');

  expect(app.server.data.reports).toHaveLength(1);
});

it('ends above the keyboard', async () => {
  const app = await renderApp({ route: 'Report' });
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  const layoutEvent = { nativeEvent: { layout }, persist: jest.fn() };
  await app.runAction(() => fireEvent(screen.getByTestId('form-screen'), 'layout', layoutEvent));

  await app.runAction(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 360, height: 280 } }),
  );

  expect(screen.getByTestId('form-screen')).toHaveStyle({ paddingBottom: 280 });
});

describe('position', () => {
  it('is prefilled once, and does not follow the car', async () => {
    const app = await renderApp({ route: 'Report' });

    await app.drive({ fromKm: 12, toKm: 12.2 });

    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('12.0');
  });

  it('is prefilled with the direction of a driver on the road', async () => {
    const app = await renderApp({ route: 'MyReports' });
    await app.drive({ fromKm: 12.1, toKm: 12 });

    await app.press('New report');

    expect(screen.getByRole('radio', { name: 'To Eastfield' })).toBeChecked();
  });

  it('is not replaced by a fix that arrives after the driver typed it', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.enterText(KM_LABEL, '7');

    await app.emitFix({ km: 12, speedKmh: 0 });

    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('7');
  });

  it('is not prefilled from an inaccurate fix', async () => {
    const app = await renderApp({ route: 'Report' });

    await app.emitFix({ km: 12, speedKmh: 0, accuracyM: 3000 });

    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('');
  });

  it('is taken from the GPS on request', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.enterText(KM_LABEL, '7');
    await app.emitFix({ km: 12, speedKmh: 0 });

    await app.press('Use GPS');

    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('12.0');
  });
});

describe('on a road with a branch', () => {
  async function renderFilledForm(): Promise<RenderedApp> {
    const data = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };
    const app = await renderApp({ route: 'Report', data });
    await app.enterText(TEXT_LABEL, VALID_TEXT);
    return app;
  }

  it('the GPS gives the line', async () => {
    const app = await renderFilledForm();
    await app.emitFix({ branch: TEST_BRANCH, km: 7, speedKmh: 0 });

    await app.press('Send report');

    expect(app.server.data.reports).toMatchObject([{ branch: TEST_BRANCH, km: 7 }]);
  });

  it('a typed km that both lines have needs a choice', async () => {
    const app = await renderFilledForm();
    await app.enterText(KM_LABEL, 'km 7');

    await app.press('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This km is on more than one road/);
  });

  it('My reports names the chosen branch', async () => {
    const app = await renderFilledForm();
    await app.enterText(KM_LABEL, '7+500');
    await app.press(screen.getByRole('radio', { name: /^Harbour branch/ }));

    await app.press('Send report');

    expect(screen.getByText(/^km 7\.5 · Harbour branch/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('are limited to 3', async () => {
    const app = await renderApp({ route: 'Report' });
    await addPhotos(app, 1);

    await addPhotos(app, 5);

    expect(screen.getAllByRole('button', { name: /^View photo/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });

  it('lose their file when removed', async () => {
    const app = await renderApp({ route: 'Report' });
    await addPhotos(app, 2);

    await app.press('Remove photo 1');

    expect([...app.fakes.photos.storedIds]).toEqual(['photo-2']);
  });

  it('lead to the settings when the camera is refused', async () => {
    const app = await renderApp({ route: 'Report' });
    app.fakes.photos.pickerResult = 'permission_denied';
    await app.press('Camera');

    await app.press('Open phone settings');

    expect(app.fakes.permissions.openedSettingsPages).toEqual(['app']);
  });

  it('explain a failure of the picker', async () => {
    const app = await renderApp({ route: 'Report' });
    app.fakes.photos.shouldFail = true;

    await app.press('Gallery');

    expect(screen.getByText(/^The photo could not be added/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('survives a restart', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.enterText(TEXT_LABEL, 'Half a sent');
    await addPhotos(app, 1);

    await app.restart();

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Half a sent');
    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  it('keeps a category, direction and km without a text', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.press(screen.getByRole('radio', { name: 'Signage' }));
    await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));
    await app.enterText(KM_LABEL, '12');

    await app.restart();

    expect(screen.getByRole('radio', { name: 'Signage' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'To Eastfield' })).toBeChecked();
    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('12');
  });

  it('is not kept for a prefilled position alone', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.emitFix({ km: 12, speedKmh: 0 });

    await app.restart();

    expect(screen.getByLabelText(KM_LABEL)).toHaveDisplayValue('');
  });

  it('names the km where it was started', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.emitFix({ km: 12, speedKmh: 0 });
    await app.enterText(TEXT_LABEL, VALID_TEXT);

    await app.restart();

    expect(screen.getByText('Your unfinished report about km 12.0 was kept.')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.enterText(TEXT_LABEL, VALID_TEXT);
    await app.restart();

    await app.press('Discard it and start again');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });

  it('is gone once the report is sent', async () => {
    const app = await renderApp({ route: 'Report' });
    await app.enterText(TEXT_LABEL, VALID_TEXT);
    await app.press('Send report');

    await app.press('New report');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });
});
