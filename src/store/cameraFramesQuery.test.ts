import { createCamera, getIsoTime } from '../../dev/testing/factories';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import { MINUTE_MS } from '../shared/constants/units';
import { createCameraFramesQuery } from './cameraFramesQuery';

it.each([
  { minuteCount: 9, isRenewed: false },
  { minuteCount: 10, isRenewed: true },
])('has newer frames after $minuteCount min: $isRenewed', async ({ minuteCount, isRenewed }) => {
  const phone = await startTestRuntime({ data: { cameras: [createCamera({ id: 'next' })] } });
  const { api, queryClient } = phone.runtime.store;
  const query = createCameraFramesQuery(api, 'next');
  await phone.runAction(() => void queryClient.prefetchQuery(query));
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  const capturedAt = getIsoTime();
  phone.server.data.cameras = [createCamera({ id: 'next', capturedAt })];

  await phone.runAction(() => void queryClient.prefetchQuery(query));

  const loop = await queryClient.ensureQueryData(query);
  expect(loop.frames.at(-1)?.capturedAt === capturedAt).toBe(isRenewed);
});
