import { createContext } from 'react';

import type { MapPolylineProps } from '../../services/map';
import type { Projection } from './projection';

export const ProjectionContext = createContext<Projection | null>(null);

/** Adds a polyline to the map's drawing, and returns the function that removes it. */
export const AddPolylineContext = createContext<
  ((polyline: MapPolylineProps) => () => void) | null
>(null);
