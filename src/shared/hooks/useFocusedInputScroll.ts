import { type RefObject, useRef } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';

import { spacingScale } from '../theme';

// Leaves room for an error below the input.
const INPUT_MARGIN = spacingScale.xxl;

/** Returns props that keep a scroll view's focused input visible while the keyboard shrinks the scroll view. */
export function useFocusedInputScroll(scrollViewRef: RefObject<ScrollView | null>): ScrollViewProps {
  const contentRef = useRef<View>(null);
  const inputRef = useRef<HostInstance>(undefined);
  const offsetRef = useRef(0);

  const scrollToInput = (viewportHeight: number): void => {
    if (!contentRef.current) return;
    inputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // The top of an input that is taller than the viewport stays visible.
      const offset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (offset > offsetRef.current) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  };

  return {
    innerViewRef: contentRef as RefObject<View>,
    onFocus: ({ target }) => (inputRef.current = target as HostInstance),
    onBlur: () => (inputRef.current = undefined),
    onScroll: ({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => scrollToInput(nativeEvent.layout.height),
  };
}
