import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/theme-context';
import { IconButton } from './button';
import { SheetContent } from './sheet-content';
import { Text } from './text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colorVariables } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1" style={colorVariables}>
        <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-scrim opacity-50" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ marginTop: 'auto', maxHeight: '92%' }}
        >
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-header bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-gutter pr-2 pt-3">
              <Text variant="heading" accessibilityRole="header" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </View>
            <SheetContent footer={footer}>{children}</SheetContent>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
