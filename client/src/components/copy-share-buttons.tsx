import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../context/device-services-context';
import { copyText } from '../services/clipboard';
import { Button } from './ui';

interface CopyShareButtonsProps {
  copiedText: string;
  sharedText: string;
}

export function CopyShareButtons({ copiedText, sharedText }: CopyShareButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  return (
    <View className="flex-row gap-2.5">
      <Button
        label={t('common.copy')}
        icon="content-copy"
        variant="secondary"
        size="small"
        className="flex-1"
        onPress={() => copyText(copiedText)}
      />
      <Button
        label={t('common.share')}
        icon="share-variant-outline"
        variant="secondary"
        size="small"
        className="flex-1"
        onPress={() => shareText(sharedText)}
      />
    </View>
  );
}
