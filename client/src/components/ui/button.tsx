import type { ColorToken } from '@holgabun/contracts/common/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useIsOnline } from '../../hooks/use-is-online';
import { Icon, type IconName } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'destructive';

const BUTTON_STYLES: Record<ButtonVariant | 'disabled', { fillClass: string; color: ColorToken }> =
  {
    primary: { fillClass: 'bg-primary', color: 'on-primary' },
    secondary: { fillClass: 'bg-primary-tint', color: 'on-primary-tint' },
    outline: { fillClass: 'border border-border-strong bg-surface', color: 'foreground' },
    ghost: { fillClass: '', color: 'primary' },
    destructive: { fillClass: 'bg-error-tint', color: 'error' },
    disabled: { fillClass: 'bg-neutral-tint', color: 'neutral' },
  };

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers, where several buttons have the same text. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button, and shows under it. */
  disabledReason?: string;
  requiresNetwork?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'primary', size = 'large', icon, isLoading = false } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const disabledReason =
    props.requiresNetwork && !isOnline ? t('common.offline.disabledReason') : props.disabledReason;
  const { fillClass, color } = BUTTON_STYLES[disabledReason ? 'disabled' : variant];

  return (
    <View className={clsx('gap-1.5', props.className)}>
      <PressableArea
        accessibilityLabel={props.accessibilityLabel ?? label}
        accessibilityHint={disabledReason}
        aria-busy={isLoading}
        disabled={isLoading || Boolean(disabledReason)}
        onPress={props.onPress}
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-card py-2',
          size === 'large' ? 'min-h-14 px-5' : 'min-h-touch px-4',
          fillClass,
        )}
      >
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {icon && !isLoading && !isLargeText && <Icon name={icon} size={20} color={color} />}
        <Text
          variant={size === 'large' ? 'heading' : 'label'}
          weight="semibold"
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </PressableArea>
      {Boolean(disabledReason) && (
        <Text variant="caption" color="muted" className="text-center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({ icon, color, isDisabled, ...props }: IconButtonProps): ReactNode {
  return (
    <PressableArea
      {...props}
      disabled={isDisabled}
      className={clsx('h-touch w-touch items-center justify-center', isDisabled && 'opacity-30')}
    >
      <Icon name={icon} size={24} color={color} />
    </PressableArea>
  );
}
