import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent } from 'react-native';

/** Room for the hint or error under a field. */
const BELOW_FIELD = 32;

/** The scrolling part of a screen that is not a list. */
export function Body({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  // The keyboard shrinks this view. Android and browsers then scroll to the field, and iOS does not.
  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const view = Platform.OS === 'ios' && scroller.current?.getNativeScrollRef();
    if (!view) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(view, (_left, top, _width, height) => {
      const y = top + height + BELOW_FIELD - layout.height;
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={showFocusedField}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-3 pb-3 pt-1"
    >
      {children}
    </ScrollView>
  );
}
