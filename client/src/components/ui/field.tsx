import { clsx } from 'clsx';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { ErrorScrollContext } from './error-scroll';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  /** A value that no option has, such as an empty string, selects nothing. */
  value: NoInfer<Value> | '' | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function FieldErrorText({ error }: { error: string | undefined }): ReactNode {
  const errorScroll = use(ErrorScrollContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(error);
  useEffect(
    () => (viewRef.current ? errorScroll?.registerError(viewRef.current) : undefined),
    [error, errorScroll],
  );
  if (!error) {
    return null;
  }
  return (
    <View ref={viewRef} collapsable={false} className="flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" size={16} color="error" />
      <Text variant="caption" color="error" accessibilityRole="alert" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  labelAccessory,
  children,
}: FieldProps & { labelAccessory?: ReactNode; children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-2">
      <View
        className={clsx(
          'flex-row items-center justify-between gap-x-3 gap-y-2',
          isLargeText && 'flex-wrap',
        )}
      >
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      <FieldErrorText error={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
