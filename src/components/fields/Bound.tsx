import type { ReactElement, ReactNode } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

interface InForm<Value, Form extends FieldValues> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a form with any context and output
  control: Control<Form, any, any>;
  name: FieldPath<Form>;
  /** Called after the form has taken the new value. */
  onChange?: (value: Value) => void;
  value?: never;
}

interface OnItsOwn<Value, Empty> {
  value: Value | Empty;
  onChange: (value: Value) => void;
  control?: never;
  name?: never;
}

/** A field takes either `control` and `name`, or `value` and `onChange`. */
export type Binding<Value, Form extends FieldValues, Empty = never> = (
  InForm<Value, Form> | OnItsOwn<Value, Empty>
) & {
  /** Shown in place of the form's own error. */
  error?: string;
  onBlur?: () => void;
};

export interface FieldState<Value, Empty = never> {
  value: Value | Empty;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
  /** Lets the form focus its first invalid field. */
  ref?: RefCallBack;
}

interface Props<Value, Form extends FieldValues, Empty> {
  to: Binding<Value, Form, Empty>;
  children: (state: FieldState<Value, Empty>) => ReactElement;
}

/** Gives a field the same state under either kind of binding. */
export function Bound<Value, Form extends FieldValues, Empty = never>({
  to,
  children,
}: Props<Value, Form, Empty>): ReactNode {
  if (to.control === undefined) {
    return children({ value: to.value, onChange: to.onChange, onBlur: to.onBlur, error: to.error });
  }
  return (
    <Controller
      control={to.control}
      name={to.name}
      render={({ field, fieldState }) =>
        children({
          value: field.value,
          error: to.error ?? fieldState.error?.message,
          ref: field.ref,
          onChange: (value) => {
            field.onChange(value);
            to.onChange?.(value);
          },
          onBlur: () => {
            field.onBlur();
            to.onBlur?.();
          },
        })
      }
    />
  );
}
