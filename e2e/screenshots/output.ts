import path from 'node:path';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
export const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
