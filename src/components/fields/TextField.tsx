import { useId, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';

import { Text } from '../base/Text';
import { Bound, type Binding, type FieldState } from './Bound';
import { FieldFrame, type FieldLook } from './FieldFrame';
import { Input } from './Input';

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
>;

interface Look extends FieldLook, InputOptions {
  /** A unit such as "mi", or a small button, at the end of the box. */
  suffix?: ReactNode;
  /** Makes the field a table row: this stands in the label's place, beside a narrow box. */
  beside?: ReactNode;
  /** A button after the box, such as one that removes the row. */
  after?: ReactNode;
}

function TextBox({
  label,
  hint,
  error,
  disabled,
  suffix,
  beside,
  after,
  value,
  onChange,
  onBlur,
  ...input
}: Look & FieldState<string>): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;

  return (
    <FieldFrame {...{ label, hint, error, disabled, beside, after, focused, noteId }}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        readOnly={disabled}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={input.multiline ? 'max-h-48 min-h-24 py-3' : 'py-2'}
        style={beside ? { textAlign: 'right', fontVariant: ['tabular-nums'] } : undefined}
        {...input}
      />
      {suffix ? (
        <View className="pr-3">
          {typeof suffix === 'string' ? (
            <Text variant="note" className="font-medium">
              {suffix}
            </Text>
          ) : (
            suffix
          )}
        </View>
      ) : null}
    </FieldFrame>
  );
}

type Props<Form extends FieldValues> = Look & Binding<string, Form>;

export function TextField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  const { control, name, ...look } = props;
  return <Bound<string, Form> to={props}>{(state) => <TextBox {...look} {...state} />}</Bound>;
}

/** Holds the text as typed. Reading a number from it is the form's rule. */
export function NumberField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  return (
    <TextField<Form> inputMode="decimal" returnKeyType="done" autoCorrect={false} {...props} />
  );
}
