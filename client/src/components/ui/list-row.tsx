import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Card, Divider } from './card';
import { Icon, type IconName, RowIcon } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';
import type { Tone } from './tones';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  badge?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  badge,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  // With large text, the value and the badge move under the title.
  const isLargeText = useIsLargeText();
  const accessory = (
    <>
      {Boolean(value) && (
        <Text
          variant="label"
          weight="regular"
          color="muted"
          className={clsx(!isLargeText && 'max-w-[40%] text-right')}
        >
          {value}
        </Text>
      )}
      {badge}
    </>
  );
  const content = (
    <>
      {icon && <RowIcon icon={icon} tone={tone} size="small" />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && accessory}
      </View>
      {!isLargeText && accessory}
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="border-strong" />)}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <PressableArea
      accessibilityLabel={title}
      accessibilityValue={{ text: [subtitle, value].filter(Boolean).join(', ') }}
      onPress={onPress}
      className={ROW_CLASS}
    >
      {content}
    </PressableArea>
  );
}

/** A card with a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
