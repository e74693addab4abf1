import type { MapStyleElement } from 'react-native-maps';

import { colors, mapColors } from '../../shared/constants/theme';

const HIDDEN = [{ visibility: 'off' }];

/** A later rule overrides an earlier one. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
  {
    featureType: 'administrative.locality',
    elementType: 'labels.text.fill',
    stylers: [{ color: colors.textSecondary }],
  },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry',
    stylers: [{ color: mapColors.builtUp }],
  },
  { featureType: 'poi', stylers: HIDDEN },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color: mapColors.park }],
  },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: mapColors.road }] },
  { featureType: 'road', elementType: 'geometry.stroke', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
