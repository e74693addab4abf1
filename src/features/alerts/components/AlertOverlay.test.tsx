import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createCheckpoint, createEvent, getIsoTime } from '../../../../dev/testing/factories';
import { openDrivingDisplay } from '../../../../dev/testing/openDrivingDisplay';
import { renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../shared/constants/units';

function renderWithCheckpoint() {
  return renderApp({ data: { checkpoints: [createCheckpoint({ km: 10, limitKmh: 90 })] } });
}

describe('checkpoint alert', () => {
  it('shows nothing beyond 500 m', async () => {
    const app = await renderWithCheckpoint();

    await app.drive({ fromKm: 9.4, toKm: 9.49 });

    expect(screen.queryByText('Fixed checkpoint')).not.toBeOnTheScreen();
  });

  it('acceptance check 3: plays one tone and shows the overlay within 500 m', async () => {
    const app = await renderWithCheckpoint();

    await app.drive({ fromKm: 9.4, toKm: 9.52 });

    expect(app.fakes.sound.playedTones).toHaveLength(1);
    expect(screen.getByText('Fixed checkpoint')).toBeOnTheScreen();
    expect(screen.getByText('480 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed limit 90')).toBeOnTheScreen();
  });

  it('acceptance check 3: does not repeat on a second pass within 10 min', async () => {
    const app = await renderWithCheckpoint();
    await app.drive({ fromKm: 9.4, toKm: 10.1 });
    await app.leaveRoad();

    await app.drive({ fromKm: 9.4, toKm: 9.6 });

    expect(app.fakes.sound.playedTones).toHaveLength(1);
    expect(screen.queryByText('Fixed checkpoint')).not.toBeOnTheScreen();
  });

  it('acceptance check 4: posts a notification with sound in the background during a call', async () => {
    const app = await renderWithCheckpoint();
    await app.setForeground(false);
    app.fakes.callState.setCallActive(true);

    await app.drive({ fromKm: 9.4, toKm: 9.52 });

    expect(app.fakes.notifications.getVisible()).toMatchObject([{ channel: 'checkpoint' }]);
  });

  it.each([
    {
      name: 'acceptance check 5: does not fire for a mobile checkpoint with mobile alerts off',
      mobileAlerts: false,
      alertCount: 0,
    },
    {
      name: 'fires for the same checkpoint with mobile alerts on',
      mobileAlerts: true,
      alertCount: 1,
    },
  ])('$name', async ({ mobileAlerts, alertCount }) => {
    const checkpoint = createCheckpoint({
      kind: 'mobile',
      km: 10,
      activeFrom: getIsoTime(-HOUR_MS),
      activeTo: getIsoTime(HOUR_MS),
    });
    const app = await renderApp({
      data: { checkpoints: [checkpoint] },
      settings: { mobileAlerts },
    });

    await app.drive({ fromKm: 9.4, toKm: 9.6 });

    expect(app.fakes.sound.playedTones).toHaveLength(alertCount);
    expect(screen.queryAllByText('Mobile checkpoint')).toHaveLength(alertCount);
  });

  it('says "Slow down" above the limit', async () => {
    const app = await renderWithCheckpoint();

    await app.drive({ fromKm: 9.4, toKm: 9.6, speedKmh: 104 });

    expect(screen.getByText('Slow down')).toBeOnTheScreen();
  });

  it('stays away after Dismiss', async () => {
    const app = await renderWithCheckpoint();
    await app.drive({ fromKm: 9.45, toKm: 9.52 });

    await app.press('Dismiss');
    await app.emitFix({ km: 9.54 });

    expect(screen.queryByText('Fixed checkpoint')).not.toBeOnTheScreen();
  });

  it('clears after the pass', async () => {
    const app = await renderWithCheckpoint();

    await app.drive({ fromKm: 9.8, toKm: 10.1 });

    expect(screen.queryByText('Fixed checkpoint')).not.toBeOnTheScreen();
  });

  it('is announced once to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const app = await renderWithCheckpoint();

    await app.drive({ fromKm: 9.45, toKm: 9.7, speedKmh: 72 });

    expect(announce.mock.calls).toEqual([['Fixed checkpoint in 490 m, limit 90']]);
  });

  it('leaves the speed and Close visible on the driving display', async () => {
    await openDrivingDisplay(9.6, { data: { checkpoints: [createCheckpoint({ km: 10 })] } });

    expect(screen.getByText('Fixed checkpoint')).toBeOnTheScreen();
    expect(screen.getByText('80')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});

describe('hazard alert', () => {
  it('appears for a pushed accident within 2 km', async () => {
    const app = await openDrivingDisplay(10);

    await app.runAction(() => app.server.publishEvent(createEvent({ startKm: 11.5 })));

    expect(screen.getByText('Be ready to stop')).toBeOnTheScreen();
  });

  it('gives the distances of a closure and of the last exit', async () => {
    await openDrivingDisplay(8.5, {
      data: { events: [createEvent({ type: 'closure', startKm: 12, endKm: 14 })] },
    });

    for (const text of ['Road closed', '3.5 km', 'Last exit in 1.5 km', 'Charlie']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('can be dismissed', async () => {
    const app = await openDrivingDisplay(10, {
      data: { events: [createEvent({ startKm: 11.5 })] },
    });

    await app.press('Dismiss');

    expect(screen.queryByText('Be ready to stop')).not.toBeOnTheScreen();
  });

  it.each([
    { accidentKm: 11.5, expectedTitle: 'Fixed checkpoint' },
    { accidentKm: 10.2, expectedTitle: 'Accident' },
  ])('shows the nearer of two alerts: $expectedTitle', async ({ accidentKm, expectedTitle }) => {
    await openDrivingDisplay(10, {
      data: {
        events: [createEvent({ startKm: accidentKm })],
        checkpoints: [createCheckpoint({ km: 10.4 })],
      },
    });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
