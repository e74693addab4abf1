import { getDistanceDp, type MapPoint } from '../../../shared/utils/mercator';

/** More than the rows of the world at any zoom, so that each cell has its own key. */
const KEYS_PER_COLUMN = 2 ** 24;

/** A marker's centre, and the least distance from it to any other. */
interface SpacedPoint {
  point: MapPoint;
  spacingDp: number;
}

interface CollisionGrid<Entry> {
  addPoint: (spacedPoint: Entry) => void;
  /** The earliest entry that is too close to `point`. */
  findCollision: (point: MapPoint, spacingDp: number) => Entry | undefined;
}

/** Lists each point in every cell within `maxSpacingDp` of it, so that a test reads one cell. */
export function createCollisionGrid<Entry extends SpacedPoint>(
  maxSpacingDp: number,
): CollisionGrid<Entry> {
  const cells = new Map<number, Entry[]>();
  const cellSizeDp = 2 * maxSpacingDp;

  function getCellKey(x: number, y: number): number {
    return Math.floor(x / cellSizeDp) * KEYS_PER_COLUMN + Math.floor(y / cellSizeDp);
  }

  function addToCell(key: number, spacedPoint: Entry): void {
    const cell = cells.get(key) ?? [];
    cell.push(spacedPoint);
    cells.set(key, cell);
  }

  return {
    addPoint: spacedPoint => {
      const { x, y } = spacedPoint.point;
      addToCell(getCellKey(x - maxSpacingDp, y - maxSpacingDp), spacedPoint);
      addToCell(getCellKey(x - maxSpacingDp, y + maxSpacingDp), spacedPoint);
      addToCell(getCellKey(x + maxSpacingDp, y - maxSpacingDp), spacedPoint);
      addToCell(getCellKey(x + maxSpacingDp, y + maxSpacingDp), spacedPoint);
    },
    findCollision: (point, spacingDp) => {
      const neighbours = cells.get(getCellKey(point.x, point.y)) ?? [];
      return neighbours.find(
        other => getDistanceDp(other.point, point) < Math.max(other.spacingDp, spacingDp),
      );
    },
  };
}
