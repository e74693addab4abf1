import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewPhone } from '../main';
import { showAutomaticStart } from './automaticStartScenario';
import { PanelButton, PanelSection } from './controls';
import { HazardControls } from './HazardControls';
import {
  driveToCheckpoint,
  findCheckpoints,
  findForkRoutes,
  type Simulation,
  startDriving,
  takeBranch,
} from './scenarios';
import { useSimulation } from './useSimulation';

function ScenarioButtons({ simulation }: { simulation: Simulation }): ReactElement {
  const checkpoints = findCheckpoints(simulation.staticData, ['fixed', 'mobile']);
  const zoneStarts = findCheckpoints(simulation.staticData, ['average_start']);
  return (
    <div className="button-grid">
      <PanelButton
        icon="speedometer"
        label="Drive to a checkpoint"
        isPrimary
        isDisabled={checkpoints.length === 0}
        onClick={() => driveToCheckpoint(simulation, checkpoints)}
      />
      <PanelButton
        icon="timer-outline"
        label="Average-speed zone"
        isDisabled={zoneStarts.length === 0}
        onClick={() => driveToCheckpoint(simulation, zoneStarts)}
      />
      <PanelButton
        icon="map-marker-radius"
        label="Automatic start"
        isDisabled={checkpoints.length === 0}
        onClick={() => showAutomaticStart(simulation, checkpoints)}
      />
      {findForkRoutes(simulation).map(route => (
        <PanelButton
          key={route.branch}
          icon="call-split"
          label={`Take the ${route.branch} branch`}
          onClick={() => takeBranch(simulation, route)}
        />
      ))}
      <HazardControls simulation={simulation} />
    </div>
  );
}

function VehicleControls({ simulation }: { simulation: Simulation }): ReactElement {
  const { vehicle, staticData } = simulation;
  const { route, speedKmh, isMoving, isOffRoad, hasGps } = useStore(vehicle.state);
  const { setState } = vehicle.state;
  const { road } = staticData;
  const { destinations } = road.branches.find(({ name }) => name === route.branch) ?? road;
  const { km } = vehicle.getPointAhead(0);
  const detail = `Towards ${destinations[route.direction]} · km ${km.toFixed(1)}`;

  return (
    <PanelSection title="Car" detail={detail}>
      <label className="speed">
        <input
          type="range"
          aria-label="Speed"
          min={5}
          max={160}
          step={5}
          value={speedKmh}
          onChange={event => setState({ speedKmh: event.target.valueAsNumber })}
        />
        <span>
          <b>{speedKmh}</b> km/h
        </span>
      </label>
      <div className="button-grid">
        <PanelButton
          icon={isMoving ? 'pause' : 'play'}
          label={isMoving ? 'Stop' : 'Drive'}
          onClick={() => (isMoving ? setState({ isMoving: false }) : startDriving(simulation))}
        />
        <PanelButton
          icon="swap-horizontal"
          label="Reverse direction"
          onClick={vehicle.reverseDirection}
        />
        <PanelButton
          icon="exit-to-app"
          label="Leave the road"
          isPressed={isOffRoad}
          onClick={() => setState({ isOffRoad: !isOffRoad })}
        />
        <PanelButton
          icon="crosshairs-off"
          label="Lose GPS"
          isPressed={!hasGps}
          onClick={() => setState({ hasGps: !hasGps })}
        />
      </div>
    </PanelSection>
  );
}

export function DrivingControls({ phone }: { phone: PreviewPhone }): ReactElement {
  const simulation = useSimulation(phone);
  if (!simulation) {
    return <p className="hint">The car appears once the app has loaded the road.</p>;
  }
  return (
    <>
      <ScenarioButtons simulation={simulation} />
      <VehicleControls simulation={simulation} />
    </>
  );
}
