import { type ReactElement, useState } from 'react';

import type { PreviewPhone } from '../main';
import { Glyph, PanelButton } from './controls';
import { DrivingControls } from './DrivingControls';
import { LockScreen } from './LockScreen';
import { ActivityList, ConditionControls, PermissionControls } from './PhoneControls';

function reinstallApp(): void {
  localStorage.clear();
  location.reload();
}

/** The app runs in a frame, so that its window has the size of a phone's. */
export function PreviewPage(): ReactElement {
  const [phone, setPhone] = useState<PreviewPhone>();
  const [isLandscape, setIsLandscape] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <main>
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe
          title="Corsia"
          src="/phone.html"
          allow="autoplay"
          onLoad={event => void event.currentTarget.contentWindow?.previewPhone?.then(setPhone)}
        />
        {phone && <LockScreen fakes={phone.fakes} />}
      </div>
      <button
        className="panel-toggle"
        aria-label="Simulator"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        <Glyph name={isPanelOpen ? 'close' : 'steering'} />
      </button>
      <aside className={isPanelOpen ? 'panel open' : 'panel'} aria-label="Simulator">
        <h1>
          Simulator <small>Not part of the app</small>
        </h1>
        {phone && (
          <>
            <DrivingControls phone={phone} />
            <ConditionControls phone={phone} />
            <PermissionControls phone={phone} />
            <ActivityList phone={phone} />
          </>
        )}
        <footer>
          <PanelButton
            icon="screen-rotation"
            label="Rotate"
            isPressed={isLandscape}
            onClick={() => setIsLandscape(!isLandscape)}
          />
          <PanelButton icon="restore" label="Reinstall" onClick={reinstallApp} />
        </footer>
      </aside>
    </main>
  );
}
