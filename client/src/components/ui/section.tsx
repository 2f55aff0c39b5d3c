import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { type Action, TextLink } from './text-link';

interface SectionProps {
  title: string;
  description?: string;
  action?: Action;
  /** Shows at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  description,
  action,
  accessory,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="heading" accessibilityRole="header" className="shrink">
            {title}
          </Text>
          {action && <TextLink {...action} />}
          {accessory}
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

/** The question that opens a step of a form. */
export function StepHeading({
  title,
  description,
}: Pick<SectionProps, 'title' | 'description'>): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      {Boolean(description) && (
        <Text variant="label" weight="regular" color="muted">
          {description}
        </Text>
      )}
    </View>
  );
}
