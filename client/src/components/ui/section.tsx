import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { type Action, TextLink } from './text-link';

interface SectionProps {
  title: string;
  description?: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="heading" accessibilityRole="header" className="shrink">
            {title}
          </Text>
          {action && <TextLink {...action} />}
        </View>
        {Boolean(description) && (
          <Text variant="label" weight="regular" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
