import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../../src/shared/hooks/useNowMs';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Glyph } from './controls';

interface NotificationProps {
  title: string;
  body: string;
  children?: ReactNode;
}

function Notification({ title, body, children }: NotificationProps): ReactElement {
  return (
    <div className="notification">
      <Glyph name="road-variant" />
      <div>
        <b>{title}</b>
        <p>{body}</p>
      </div>
      {children}
    </div>
  );
}

/** The lock screen with the app's notifications, shown while the app is in the background. */
export function LockScreen({ fakes }: { fakes: FakeServices }): ReactElement | null {
  const nowMs = useNowMs();
  const isForeground = useStore(fakes.appState.state);
  const notifications = useStore(fakes.notifications.state);
  const ongoingNotification = useStore(fakes.foregroundService.state);
  if (isForeground) {
    return null;
  }
  return (
    <div className="lock-screen">
      <time>{dayjs(nowMs).format('HH:mm')}</time>
      {notifications.map(({ id, title, body }) => (
        <Notification key={id} title={title} body={body} />
      ))}
      {ongoingNotification && (
        <Notification title={ongoingNotification.title} body={ongoingNotification.body}>
          <button onClick={fakes.foregroundService.pressStop}>
            {ongoingNotification.stopLabel}
          </button>
        </Notification>
      )}
      <button onClick={() => fakes.appState.setForeground(true)}>Open Corsia</button>
    </div>
  );
}
