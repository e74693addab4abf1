import type { FakeServices } from '../fakes/createFakeServices';

/** From the next launch on, each reply has a `Date` header `offsetMs` after the phone's time. */
export function setServerClockOffset(fakes: FakeServices, offsetMs: number): void {
  const { fetch } = fakes;
  fakes.fetch = async request => {
    const response = await fetch(request);
    response.headers.set('Date', new Date(Date.now() + offsetMs).toUTCString());
    return response;
  };
}
