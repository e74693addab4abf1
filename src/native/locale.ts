import { getLocales } from 'react-native-localize';

import type { LocaleService } from '../shared/services';

export const locale: LocaleService = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
