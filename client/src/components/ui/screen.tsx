import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/use-refresh-control';
import { ErrorScrollContext, useErrorScroll } from './error-scroll';
import { OfflineBanner } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

// Leaves room under the caret for the rest of its field and an error line.
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A tab is a root screen whose bottom inset the tab bar covers. */
  isTab?: boolean;
  /** Stays under the header while the content scrolls. */
  subheader?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Set it to false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** The content mounts again, scrolled to the top, when this value changes. */
  scrollResetKey?: string | number;
}

export function Screen({
  children,
  isTab,
  subheader,
  footer,
  onRefresh,
  isScrollable = true,
  scrollResetKey,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const errorScroll = useErrorScroll(scrollViewRef, contentRef);
  const bottomInset = isTab ? 0 : insets.bottom;

  const footerBar = (
    <View
      className={footer ? 'border-t border-border bg-surface' : ''}
      style={{ paddingBottom: bottomInset }}
    >
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {Boolean(footer) && <View className="gap-2.5 px-gutter py-3">{footer}</View>}
      </View>
    </View>
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <ScreenHeader isRoot={isTab} {...headerProps} />
      {Boolean(subheader) && <View className="gap-2 px-gutter pb-2">{subheader}</View>}
      {isScrollable ? (
        <ErrorScrollContext value={errorScroll}>
          <KeyboardAwareScrollView
            key={scrollResetKey}
            ref={scrollViewRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View ref={contentRef} collapsable={false} className="grow gap-4 px-gutter pb-8 pt-2">
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </ErrorScrollContext>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          <View className="flex-1">{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
