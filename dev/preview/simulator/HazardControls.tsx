import { type ReactElement, useState } from 'react';

import type { ManualKind } from '../../feed-simulator/manualKinds';
import { PanelButton } from './controls';
import { clearPublishedEvents, publishAhead, type Simulation } from './scenarios';

const LABELS: Record<ManualKind, string> = {
  accident: 'Accident',
  sensor_queue: 'Queue from sensors',
  closure: 'Closed road',
  lane_closure: 'Closed lane',
  exit_closure: 'Closed exit',
  stopped_vehicle: 'Stopped vehicle',
  wrong_way_driver: 'Wrong-way driver',
  obstacle: 'Obstacle',
  person_or_animal: 'Person or animal',
  ice: 'Ice',
  fog: 'Fog',
  flooding: 'Flooding',
  checkpoint: 'Mobile checkpoint',
};

/** Publishes through the feed simulator, so that the app learns of it from the real server. */
export function HazardControls({ simulation }: { simulation: Simulation }): ReactElement {
  const [kind, setKind] = useState<ManualKind>('accident');
  return (
    <>
      <select
        aria-label="What to publish"
        value={kind}
        onChange={event => setKind(event.target.value as ManualKind)}
      >
        {Object.entries(LABELS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <PanelButton
        icon="alert"
        label="Publish ahead"
        onClick={() => void publishAhead(simulation, kind, LABELS[kind])}
      />
      <PanelButton
        icon="broom"
        label="Clear published"
        onClick={() => void clearPublishedEvents(simulation)}
      />
    </>
  );
}
