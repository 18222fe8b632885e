import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Receives the distance from the top of the app to the bottom of the focused screen's content. */
export const ContentBottomContext = createContext<((contentBottom: number) => void) | null>(null);

/** Returns the `onLayout` handler of a screen's content. */
export function useContentLayoutHandler() {
  const setContentBottom = use(ContentBottomContext);
  const { top } = useSafeAreaInsets();
  const state = useRef({ isFocused: false, contentBottom: 0 });

  useFocusEffect(
    useCallback(() => {
      state.current.isFocused = true;
      if (state.current.contentBottom > 0) setContentBottom?.(state.current.contentBottom);
      return () => {
        state.current.isFocused = false;
      };
    }, [setContentBottom]),
  );

  return function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A detached screen has no size.
    if (layout.height === 0) return;
    state.current.contentBottom = top + layout.y + layout.height;
    if (state.current.isFocused) setContentBottom?.(state.current.contentBottom);
  };
}
