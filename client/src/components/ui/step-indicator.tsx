import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Icon } from './icon';
import { Text } from './text';

function Connector({
  isVisible,
  isReached,
}: {
  isVisible: boolean;
  isReached: boolean;
}): ReactNode {
  return (
    <View className={clsx('h-0.5 flex-1', isVisible && (isReached ? 'bg-primary' : 'bg-border'))} />
  );
}

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
}

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const description = t('common.input.step', {
    current: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex],
  });
  useAnnouncement(description);

  return (
    <View accessible accessibilityLabel={description} className="flex-row">
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={label} className="flex-1 items-center gap-1">
            <View className="flex-row items-center gap-1.5 self-stretch">
              <Connector isVisible={index > 0} isReached={isReached} />
              <View
                className={clsx(
                  'h-7 w-7 items-center justify-center rounded-full',
                  isReached ? 'bg-primary' : 'bg-neutral-tint',
                )}
              >
                {index < currentIndex ? (
                  <Icon name="check" size={16} color="on-primary" />
                ) : (
                  <Text
                    variant="caption"
                    weight="bold"
                    color={isReached ? 'on-primary' : 'neutral'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Connector isVisible={index < labels.length - 1} isReached={index < currentIndex} />
            </View>
            <Text
              variant="caption"
              weight={index === currentIndex ? 'bold' : 'regular'}
              color={index === currentIndex ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
