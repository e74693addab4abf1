// This module writes its images on import.
import './generateMarkers';

import { generateIcons } from './generateIcons';
import { generateTones } from './generateTones';

generateTones();
generateIcons();
