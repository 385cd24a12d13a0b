import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors, useScheme } from '../theme/theme';
import { useAutoFocus } from './useAutoFocus';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no box. It sets no line height, which iOS would draw off center. */
export function Input({ className = '', autoFocus, ref, ...rest }: Props): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  return (
    <TextInput
      ref={input}
      autoFocus={useAutoFocus(input, autoFocus)}
      autoComplete="off"
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      className={`touch-target flex-1 px-3 font-normal text-[1rem] text-main web:outline-none ${className}`}
      {...rest}
    />
  );
}
