import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientPanel, Icon, type IconName, Text } from '../../components/ui';

interface SavedValuePanelProps {
  icon: IconName;
  title: string;
  value: string;
  caption: string;
}

export function SavedValuePanel({ icon, title, value, caption }: SavedValuePanelProps): ReactNode {
  return (
    <GradientPanel accessible className="gap-5 rounded-action p-5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color="on-gradient" />
        <Text variant="heading" color="on-gradient" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="title" color="on-gradient" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
        <Text color="on-gradient">{caption}</Text>
      </View>
    </GradientPanel>
  );
}
