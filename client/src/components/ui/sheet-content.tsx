import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { ErrorScrollContext, useErrorScroll } from './error-scroll';

const FIELD_LABEL_HEIGHT = 32;

interface SheetContentProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling part of a sheet, and its footer. It is mounted only while the sheet is open. */
export function SheetContent({ footer, children }: SheetContentProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorScroll = useErrorScroll(scrollViewRef, contentRef);

  // A field of the screen behind would keep its keyboard open over the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  // The sheet shrinks above the keyboard, and iOS does not scroll the focused field back into view.
  useEffect(() => {
    function scrollToFocusedField(): void {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) }),
        );
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ErrorScrollContext value={errorScroll}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View ref={contentRef} className="gap-4 px-gutter pb-4">
          {children}
        </View>
      </ScrollView>
      {Boolean(footer) && (
        <View className="gap-2.5 border-t border-border px-gutter py-3">{footer}</View>
      )}
    </ErrorScrollContext>
  );
}
