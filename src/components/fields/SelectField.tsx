import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../choices/option';
import { pickOption } from '../pickers/pickOption';
import { Bound, type Binding } from './Bound';
import { PickerBox, type PickerLook } from './PickerBox';

type Props<Value, Form extends FieldValues> = PickerLook &
  Binding<Value, Form, null> & { options: readonly Option<Value>[] };

export function SelectField<Value, Form extends FieldValues>(props: Props<Value, Form>): ReactNode {
  const { label, options } = props;
  return (
    <Bound<Value, Form, null> to={props}>
      {(state) => (
        <PickerBox<Value>
          {...props}
          {...state}
          shown={options.find((option) => option.value === state.value)?.label}
          pick={() => pickOption({ title: label, options, selected: state.value })}
        />
      )}
    </Bound>
  );
}
