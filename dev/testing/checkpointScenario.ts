import type { AlertLogEntry } from '../../src/domain/alerts/alertLog';
import { evaluateAlerts, INITIAL_RULE_STATE } from '../../src/domain/alerts/evaluateAlerts';
import type { AlertSettings, CheckpointAlert } from '../../src/domain/alerts/types';
import type { Checkpoint } from '../../src/shared/api/types';
import { createCheckpoint } from './factories';
import {
  createRoadData,
  createVehicleState,
  TEST_ALERT_SETTINGS,
  type VehicleOptions,
} from './trackingFactories';

interface CheckpointScenario {
  /** Default: `TEST_CHECKPOINT`. */
  checkpoints?: Checkpoint[];
  settings?: Partial<AlertSettings>;
  alertLog?: AlertLogEntry[];
}

interface CheckpointOutcome {
  /** Each fired alert as "type at km". */
  fired: string[];
  /** After the last step, as is `alertLog`. */
  card: CheckpointAlert | null;
  alertLog: AlertLogEntry[];
}

export const TEST_CHECKPOINT = createCheckpoint({ km: 10, limitKmh: 90 });

/** Runs the alert rules once for each of `steps`. A step's `timeMs` is relative to now. */
export function evaluateCheckpointSteps(
  steps: VehicleOptions[],
  { checkpoints = [TEST_CHECKPOINT], settings, alertLog = [] }: CheckpointScenario = {},
): CheckpointOutcome {
  const roadData = createRoadData({ checkpoints });
  const fired: string[] = [];
  let card: CheckpointAlert | null = null;
  let ruleState = { ...INITIAL_RULE_STATE, alertLog };
  for (const step of steps) {
    const vehicle = createVehicleState(step);
    const evaluation = evaluateAlerts(ruleState, {
      vehicle,
      roadData,
      settings: { ...TEST_ALERT_SETTINGS, ...settings },
      nowMs: Date.now() + vehicle.timeMs,
    });
    ({ ruleState } = evaluation);
    fired.push(...evaluation.firedAlerts.map(({ type }) => `${type} at ${step.km}`));
    card = evaluation.checkpointAlerts[0] ?? null;
  }
  return { fired, card, alertLog: ruleState.alertLog };
}
