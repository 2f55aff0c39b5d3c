import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { monitorConnectivity } from '../../api/connectivity';
import { getDeviceLanguage, i18n } from '../../localization/i18n';
import { usePreferences } from '../../store/preferences';

/** Returns true once the preferences and the icon font are loaded. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  const language = usePreferences((preferences) => preferences.language);
  // Android changes its language without restarting the app.
  const deviceLanguageCode = useLocales()[0].languageCode;

  useEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    const tasks = [usePreferences.persist.rehydrate(), MaterialCommunityIcons.loadFont()];
    void Promise.allSettled(tasks).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  }, [language, deviceLanguageCode]);

  return isReady;
}
