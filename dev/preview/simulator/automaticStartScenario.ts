import type { Checkpoint } from '../../../src/shared/api/types';
import { SECOND_MS } from '../../../src/shared/constants/units';
import { driveToCheckpoint, type Simulation, startDriving } from './scenarios';

/** Long enough for the app to see that the car has left the road. */
const PARKING_DURATION_MS = 6 * SECOND_MS;
const PAUSE_DURATION_MS = 3 * SECOND_MS;

/** Parks with the phone locked until alerts pause, and then drives off without opening the app. */
export function showAutomaticStart(simulation: Simulation, checkpoints: Checkpoint[]): void {
  const { fakes, activityLog } = simulation.phone;
  startDriving(simulation);
  simulation.vehicle.state.setState({ isMoving: false, isOffRoad: true, hasGps: true });
  fakes.appState.setForeground(false);
  activityLog.addEntry('Parked, with the phone locked');

  setTimeout(() => {
    activityLog.addEntry('10 minutes later');
    // While the car is parked, Stop has the same effect as the idle timeout.
    fakes.foregroundService.pressStop();
  }, PARKING_DURATION_MS);
  setTimeout(() => {
    activityLog.addEntry('Driving off');
    driveToCheckpoint(simulation, checkpoints);
  }, PARKING_DURATION_MS + PAUSE_DURATION_MS);
}
