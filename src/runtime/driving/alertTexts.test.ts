import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import type { FiredAlert } from '../../domain/alerts/types';
import { createI18n } from '../../i18n';
import type { Language } from '../../shared/types/language';
import { type AlertTexts, getAlertTexts } from './alertTexts';

async function getTexts(alert: FiredAlert, language: Language): Promise<AlertTexts> {
  return getAlertTexts(alert, language, (await createI18n(language)).t);
}

it.each([
  ['en', 10, 'Accident in 50 metres'],
  ['en', 990, 'Accident in 1 kilometre'],
  ['en', 1_980, 'Accident in 2 kilometres'],
  ['it', 1_100, 'Incidente tra un chilometro'],
  ['it', 1_400, 'Incidente tra 1,5 chilometri'],
] as const)('in %s speaks %d m as "%s"', async (language, distanceM, expected) => {
  const texts = await getTexts(
    { type: 'hazard', event: createEvent(), distanceM, exitName: null },
    language,
  );

  expect(texts.phrase).toBe(expected);
});

it('names the exit before a closure', async () => {
  const event = createEvent({ type: 'closure', description: 'Bridge repairs' });

  const texts = await getTexts(
    { type: 'hazard', event, distanceM: 2_000, exitName: 'Charlie' },
    'en',
  );

  expect(texts).toEqual({
    title: 'Road closed: exit at Charlie in 2.0 km',
    body: 'Bridge repairs',
    phrase: 'Road closed ahead. Exit at Charlie in 2 kilometres',
  });
});

it('tells a speeding driver to slow down', async () => {
  const texts = await getTexts(
    { type: 'overspeed', checkpoint: createCheckpoint(), distanceM: 140 },
    'en',
  );

  expect(texts).toEqual({
    title: 'Slow down: limit 90 km/h',
    body: 'Fixed checkpoint in 140 m',
    phrase: 'Slow down, limit 90',
  });
});
