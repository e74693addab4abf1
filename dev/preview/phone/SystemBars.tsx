import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { colors } from '../../../src/shared/constants/theme';
import { useNowMs } from '../../../src/shared/hooks/useNowMs';
import type { FakeServices } from '../../fakes/createFakeServices';

const ICON_STYLE = { size: 16, color: colors.text };

/** Draws the status bar and the home indicator, so that content beneath them is noticed. */
export function SystemBars({ fakes }: { fakes: FakeServices }): ReactElement {
  const nowMs = useNowMs();
  const isConnected = useStore(fakes.network.state);
  const isCallActive = useStore(fakes.callState.state);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>{dayjs(nowMs).format('HH:mm')}</span>
        <span>
          {isCallActive && <MaterialDesignIcons name="phone-in-talk" {...ICON_STYLE} />}
          <MaterialDesignIcons name={isConnected ? 'signal' : 'airplane'} {...ICON_STYLE} />
          <MaterialDesignIcons name="battery-80" {...ICON_STYLE} />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
