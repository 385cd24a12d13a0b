import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

// Enough to show the error under a field.
const ROOM_UNDER_INPUT = 40;

interface Props {
  /** Styles the content, not the window onto it. */
  className?: string;
  children: ReactNode;
}

/** Scrolls, and keeps the focused field in sight when the keyboard takes its space. */
export function ScrollBody({ className = '', children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    if (Platform.OS === 'web' || !content.current) return;
    const visibleHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + ROOM_UNDER_INPUT - visibleHeight;
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      // Lets arrow keys scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
    >
      <View ref={content} collapsable={false} className={`grow ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
}
