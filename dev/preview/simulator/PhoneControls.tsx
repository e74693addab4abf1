import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../../src/shared/services';
import type { PreviewPhone } from '../main';
import { PanelButton, PanelSection } from './controls';
import { changeBatterySaver, changePermissions } from './phoneSettings';

const PERMISSION_FIELDS: { name: PermissionName; label: string; extraStatuses?: string[] }[] = [
  { name: 'location', label: 'Location', extraStatuses: ['approximate'] },
  { name: 'backgroundLocation', label: 'All the time' },
  { name: 'notifications', label: 'Notifications' },
];

interface PhoneProps {
  phone: PreviewPhone;
}

export function ConditionControls({ phone }: PhoneProps): ReactElement {
  const { network, appState, callState, power, foregroundService } = phone.fakes;
  const isConnected = useStore(network.state);
  const isForeground = useStore(appState.state);
  const isCallActive = useStore(callState.state);
  const { isBatterySaverOn } = useStore(power.state);
  const isServiceRunning = useStore(foregroundService.state) !== null;
  return (
    <PanelSection title="Phone">
      <div className="button-row">
        <PanelButton
          icon="airplane"
          label="Offline"
          isPressed={!isConnected}
          onClick={() => network.setConnected(!isConnected)}
        />
        <PanelButton
          icon="lock-outline"
          label="Background"
          isPressed={!isForeground}
          onClick={() => appState.setForeground(!isForeground)}
        />
        <PanelButton
          icon="phone-in-talk"
          label="In a call"
          isPressed={isCallActive}
          onClick={() => callState.setCallActive(!isCallActive)}
        />
      </div>
      <div className="button-grid">
        <PanelButton
          icon="battery-alert-variant-outline"
          label="Battery Saver"
          isPressed={isBatterySaverOn}
          onClick={() => changeBatterySaver(phone, !isBatterySaverOn)}
        />
        <PanelButton
          icon="close-octagon-outline"
          label="Kill the service"
          isDisabled={!isServiceRunning}
          onClick={foregroundService.stopBySystem}
        />
      </div>
    </PanelSection>
  );
}

export function PermissionControls({ phone }: PhoneProps): ReactElement {
  const permissions = useStore(phone.fakes.permissions.state);
  return (
    <PanelSection title="Permissions">
      <div className="permissions">
        {PERMISSION_FIELDS.map(({ name, label, extraStatuses = [] }) => (
          <label key={name}>
            {label}
            <select
              value={permissions[name]}
              onChange={event => changePermissions(phone, { [name]: event.target.value })}
            >
              {['granted', ...extraStatuses, 'denied', 'blocked'].map(status => (
                <option key={status}>{status}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
    </PanelSection>
  );
}

export function ActivityList({ phone }: PhoneProps): ReactElement {
  const entries = useStore(phone.activityLog.state);
  return (
    <PanelSection title="Activity">
      <ol className="activity">
        {entries.length === 0 && <li className="hint">Tones and notifications are listed here.</li>}
        {entries.map(({ id, timeMs, text }) => (
          <li key={id}>
            <time>{dayjs(timeMs).format('HH:mm:ss')}</time>
            {text}
          </li>
        ))}
      </ol>
    </PanelSection>
  );
}
