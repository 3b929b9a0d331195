import { createContext, type RefObject, useCallback } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacingScale } from '../theme';

type ScrollToView = (view: View) => void;

/** Scrolls the nearest `ScrollContent` to a view inside it. */
export const ScrollToViewContext = createContext<ScrollToView | undefined>(undefined);

export function useScrollToView(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollToView {
  return useCallback(
    (view) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - spacingScale.lg, 0) }),
      );
    },
    [scrollViewRef, contentRef],
  );
}
