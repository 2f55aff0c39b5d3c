import { GlobeIcon, MoonIcon, SunIcon } from 'lucide-react';
import { useTheme } from 'next-themes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

export function PreferenceButtons(): ReactNode {
  const { t, i18n } = useTranslation();
  const { resolvedTheme, setTheme } = useTheme();
  const isDark = resolvedTheme === 'dark';
  const otherLanguage = i18n.resolvedLanguage === 'ko' ? 'en' : 'ko';

  return (
    <>
      <Button
        variant="ghost"
        icon={GlobeIcon}
        lang={otherLanguage}
        onClick={() => i18n.changeLanguage(otherLanguage)}
      >
        {t('shell.languageName', { lng: otherLanguage })}
      </Button>
      <Button
        variant="ghost"
        icon={isDark ? SunIcon : MoonIcon}
        aria-label={t(isDark ? 'shell.useLightTheme' : 'shell.useDarkTheme')}
        onClick={() => setTheme(isDark ? 'light' : 'dark')}
      />
    </>
  );
}
