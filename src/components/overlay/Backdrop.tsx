import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from './Appear';
import { useDismissal } from './dismissal';

// The tallest sheet stops under the screen's header, which leaves some backdrop to tap.
const TOP_GAP = 52;

interface Props {
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** Dims the app, dismisses on a tap, and holds its child above the keyboard. */
export function Backdrop({ place, children }: Props): ReactNode {
  const { dismiss } = useDismissal();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, justifyContent: place, paddingTop: top + TOP_GAP }}
    >
      <Appear style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={dismiss}
          className="flex-1 bg-scrim web:cursor-default"
        />
      </Appear>
      {children}
    </KeyboardAvoidingView>
  );
}
