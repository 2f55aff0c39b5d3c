import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TOP_MARGIN = 4;

/** Covers the header's title instead of the content. Its margins leave the header's buttons free. */
function ToastMessage({ icon, text }: { icon: IconName; text: string | undefined }): ReactNode {
  return (
    <View className="mx-[52px] flex-row items-center justify-center gap-2.5 self-stretch rounded-card bg-foreground px-4 py-3">
      <Icon name={icon} color="background" />
      <Text variant="label" color="background" className="shrink">
        {text}
      </Text>
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find its text.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage icon="check-circle" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage icon="alert-circle" text={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} />;
}
