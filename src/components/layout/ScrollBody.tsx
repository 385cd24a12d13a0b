import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

// Enough to show the label over a field, or the error under it.
const ROOM_AROUND_FIELD = 40;

/** Scrolls a field into sight on a phone. A browser does that for whatever takes focus. */
export const RevealContext = createContext<(field: HostInstance | null) => void>(() => {});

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
  const visibleHeight = useRef(0);

  const reveal = useCallback((field?: HostInstance | null): void => {
    if (!content.current) return;
    field?.measureLayout(content.current, (_x, top, _width, height) => {
      const least = top + height + ROOM_AROUND_FIELD - visibleHeight.current;
      const y = Math.max(0, least, Math.min(offset.current, top - ROOM_AROUND_FIELD));
      if (y !== offset.current) scroller.current?.scrollTo({ y });
    });
  }, []);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    const shrank = height < visibleHeight.current;
    visibleHeight.current = height;
    if (shrank && Platform.OS !== 'web') reveal(TextInput.State.currentlyFocusedInput());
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
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
