import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../localization/i18n';
import { showSuccessToast } from './feedback';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showSuccessToast(i18n.t('common.copied'));
}
