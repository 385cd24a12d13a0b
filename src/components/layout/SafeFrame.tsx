import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  /** False where something else, such as the tab bar, keeps clear of the home bar. */
  bottom?: boolean;
  className?: string;
  children: ReactNode;
}

/** Keeps its children clear of the system's bars and the keyboard. It starts at the window's top. */
export function SafeFrame({ bottom = true, className = '', children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${className}`}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: bottom ? insets.bottom : 0,
      }}
    >
      {/* Android needs the padding too: an edge-to-edge window doesn't shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
