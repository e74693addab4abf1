import type { Permissions } from '../../../src/shared/services';
import type { FakeServices } from '../../fakes/createFakeServices';
import type { PreviewPhone } from '../main';

/** The phone's settings are another app, so the app is in the background during `applyChange`. */
function runInBackground({ appState }: FakeServices, applyChange: () => void): void {
  const wasForeground = appState.isForeground();
  appState.setForeground(false);
  applyChange();
  appState.setForeground(wasForeground);
}

export function changePermissions({ fakes }: PreviewPhone, changes: Partial<Permissions>): void {
  runInBackground(fakes, () => fakes.permissions.setPermissions(changes));
}

export function changeBatterySaver({ fakes }: PreviewPhone, isBatterySaverOn: boolean): void {
  runInBackground(fakes, () => fakes.power.state.setState({ isBatterySaverOn }));
}
