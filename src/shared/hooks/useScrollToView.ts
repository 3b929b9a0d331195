import { createContext, type RefObject, useCallback } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacingScale } from '../theme';

// React Native's type declarations omit this method.
type ScrollViewInstance = ScrollView & { getInnerViewRef: () => View };

type ScrollToView = (view: View) => void;

/** Scrolls the nearest `ScrollContent` to a view inside it. */
export const ScrollToViewContext = createContext<ScrollToView | undefined>(undefined);

export function useScrollToView(scrollViewRef: RefObject<ScrollView | null>): ScrollToView {
  return useCallback(
    (view) => {
      const scrollView = scrollViewRef.current as ScrollViewInstance | null;
      if (!scrollView) return;
      view.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
        scrollView.scrollTo({ y: Math.max(top - spacingScale.lg, 0) }),
      );
    },
    [scrollViewRef],
  );
}
