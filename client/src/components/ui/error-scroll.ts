import { createContext, type RefObject, useEffect, useState } from 'react';
import type { ScrollView, View } from 'react-native';

// The margin above an error, for the label and the control of its field.
const ERROR_TOP_MARGIN = 120;

interface ErrorScroll {
  /** Takes the view of a field's error, and returns a function that unregisters it. */
  registerError: (view: View) => () => void;
  /** Scrolls after the next render, so that it includes the errors of the current event. */
  scrollToFirstError: () => void;
}

export const ErrorScrollContext = createContext<ErrorScroll | null>(null);

function measureTop(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** Creates the value of `ErrorScrollContext` for a scroll view and the view of its content. */
export function useErrorScroll(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ErrorScroll {
  const [errorViews] = useState(() => new Set<View>());
  const [requestCount, setRequestCount] = useState(0);
  const [errorScroll] = useState<ErrorScroll>(() => ({
    registerError(view) {
      errorViews.add(view);
      return () => void errorViews.delete(view);
    },
    scrollToFirstError: () => setRequestCount((count) => count + 1),
  }));

  useEffect(() => {
    const content = contentRef.current;
    if (requestCount === 0 || errorViews.size === 0 || !content) {
      return;
    }
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_TOP_MARGIN) }),
    );
  }, [contentRef, errorViews, requestCount, scrollViewRef]);

  return errorScroll;
}
