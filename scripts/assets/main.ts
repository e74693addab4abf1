import { generateIcons } from './generateIcons';
import { generateTones } from './generateTones';

generateTones();
generateIcons();
