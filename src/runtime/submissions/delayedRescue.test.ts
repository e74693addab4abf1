import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getRescue, sendRescue } from '../../../dev/testing/submissionActions';
import { createRescueRequestBody } from './rescueRequestBody';

it.each([
  ['attempt', false],
  ['correction', true],
])('a timed-out %s that arrives late does not undo the next one', async (_name, isConfirmed) => {
  const phone = await startTestRuntime();
  if (isConfirmed) {
    await sendRescue(phone, { kind: 'other' });
  }
  phone.server.setFault({ type: 'unreachable' });
  await sendRescue(phone, { kind: 'breakdown' });
  const delayedBody = createRescueRequestBody(getRescue(phone)!);
  phone.server.clearFaults();
  await sendRescue(phone, { kind: 'medical' });

  await phone.runAction(() => phone.runtime.store.api.requestRescue(delayedBody));

  expect(phone.server.data.rescues).toMatchObject([{ kind: 'medical' }]);
});
