import { generateIcons } from './generateIcons';
import { generateMarkers } from './generateMarkers';
import { generateTones } from './generateTones';

generateIcons();
generateMarkers();
generateTones();
