import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { ScrollToViewContext } from '@/shared/hooks/useScrollToView';

import { useFieldContext } from './formContexts';

const scrolledAttemptCounts = new WeakMap<AnyFormApi['store'], number>();

/** Returns the ref of a field's view, which is scrolled to when a submission leaves it as the first invalid field. */
export function useFirstErrorScroll(): RefObject<View | null> {
  const field = useFieldContext();
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const { store } = field.form;
  const attemptCount = useStore(store, (state) => (state.isSubmitting ? 0 : state.submissionAttempts));

  // Effects run in the order of the fields on screen, so the first invalid field claims the attempt.
  useEffect(() => {
    if (attemptCount === 0 || scrolledAttemptCounts.get(store) === attemptCount) return;
    if (!viewRef.current || store.state.fieldMeta[field.name]?.isValid !== false) return;
    scrolledAttemptCounts.set(store, attemptCount);
    scrollToView?.(viewRef.current);
  }, [attemptCount, field.name, scrollToView, store]);

  return viewRef;
}
