import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLanguage } from '../types/language';
import { createFormatter, type Formatter } from '../utils/formatter';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(selectLanguage([i18n.language]), t), [i18n.language, t]);
}
