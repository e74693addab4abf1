import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../../src/shared/hooks/useNowMs';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Glyph } from './controls';

function Notification({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <div className="notification">
      <Glyph name="road-variant" />
      <div>
        <b>{title}</b>
        <p>{body}</p>
      </div>
    </div>
  );
}

/** The lock screen with the app's notifications, shown while the app is in the background. */
export function LockScreen({ fakes }: { fakes: FakeServices }): ReactElement | null {
  const nowMs = useNowMs();
  const isForeground = useStore(fakes.appState.state);
  const notifications = useStore(fakes.notifications.state);
  const ongoingNotification = fakes.foregroundService.notification;
  if (isForeground) {
    return null;
  }
  return (
    <div className="lock-screen">
      <time>{dayjs(nowMs).format('HH:mm')}</time>
      {notifications.map(({ id, title, body }) => (
        <Notification key={id} title={title} body={body} />
      ))}
      {ongoingNotification && <Notification {...ongoingNotification} />}
      <button onClick={() => fakes.appState.setForeground(true)}>Open Corsia</button>
    </div>
  );
}
