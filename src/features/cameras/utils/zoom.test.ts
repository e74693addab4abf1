import { NO_ZOOM, panZoom, scaleZoom, toggleZoom } from './zoom';

const SIZE = { width: 400, height: 200 };
const CENTRE = { x: 200, y: 100 };

describe('scaleZoom', () => {
  it('keeps the point under the fingers in place', () => {
    const zoom = scaleZoom(NO_ZOOM, 2, { x: 300, y: 50 }, SIZE);

    expect(zoom).toEqual({ scale: 2, x: -100, y: 50 });
  });

  it('stops at four times the size', () => {
    expect(scaleZoom(NO_ZOOM, 10, CENTRE, SIZE).scale).toBe(4);
  });

  it('centres the content again when pinched below its normal size', () => {
    const zoom = scaleZoom({ scale: 2, x: 150, y: 80 }, 0.1, CENTRE, SIZE);

    expect(zoom).toEqual(NO_ZOOM);
  });
});

describe('panZoom', () => {
  it('stops at the edges of the content', () => {
    const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, SIZE);

    expect(zoom).toEqual({ scale: 2, x: 200, y: -100 });
  });
});

describe('toggleZoom', () => {
  it('zooms in from the normal size', () => {
    expect(toggleZoom(NO_ZOOM, CENTRE, SIZE).scale).toBe(2.5);
  });

  it('zooms all the way out from any other size', () => {
    expect(toggleZoom({ scale: 1.3, x: 20, y: 5 }, CENTRE, SIZE)).toEqual(NO_ZOOM);
  });
});
