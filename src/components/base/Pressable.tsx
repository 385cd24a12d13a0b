import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  Platform,
  type PressableProps,
  type View,
} from 'react-native';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  ref?: Ref<View>;
}

/** A button unless given another role. It is at least 48 px square, and dims under a finger. */
export function Pressable({ role = 'button', className = '', onPress, ...rest }: Props): ReactNode {
  // react-native-web gives the space bar to buttons only.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <NativePressable
      // VoiceOver has no tab role, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      className={`touch-target active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...Platform.select<object>({ web: { onKeyDown: pressOnSpace } })}
      {...rest}
    />
  );
}
