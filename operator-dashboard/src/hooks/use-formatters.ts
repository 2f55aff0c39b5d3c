import { useTranslation } from 'react-i18next';
import { ENGLISH_FORMATTERS, type Formatters, KOREAN_FORMATTERS } from '../localization/formatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return i18n.resolvedLanguage === 'en' ? ENGLISH_FORMATTERS : KOREAN_FORMATTERS;
}
