import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { sendRescue } from '../../../dev/testing/submissionActions';
import type { TestPhone } from '../../../dev/testing/testPhone';
import type { RescueStatus } from '../../shared/api/types';

async function changeStatus(
  status: RescueStatus,
  { isForeground = false } = {},
): Promise<TestPhone> {
  const phone = await startTestRuntime();
  const id = await sendRescue(phone);
  await phone.setForeground(isForeground);
  await phone.runAction(() => phone.server.setRescueStatus(id, status));
  return phone;
}

function getVisibleTitles({ fakes }: TestPhone): string[] {
  return fakes.notifications.state.getState().map(notification => notification.title);
}

it.each([
  ['acknowledged', []],
  ['dispatched', ['Help is on the way']],
  ['closed', ['Rescue request closed']],
  ['cancelled', ['Rescue request cancelled']],
] as const)('for the status %s in the background shows %j', async (status, expectedTitles) => {
  expect(getVisibleTitles(await changeStatus(status))).toEqual(expectedTitles);
});

it('shows nothing in the foreground', async () => {
  expect(getVisibleTitles(await changeStatus('dispatched', { isForeground: true }))).toEqual([]);
});

it('is removed when the app is opened', async () => {
  const phone = await changeStatus('dispatched');

  await phone.setForeground(true);

  expect(getVisibleTitles(phone)).toEqual([]);
});
