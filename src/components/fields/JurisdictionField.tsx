import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { jurisdictionName, type Jurisdiction } from '@/rules/jurisdictions';

import { pickJurisdiction } from '../pickers/pickJurisdiction';
import { Bound, type Binding } from './Bound';
import { PickerBox, type PickerLook } from './PickerBox';

type Props<Form extends FieldValues> = PickerLook & Binding<Jurisdiction, Form, null>;

export function JurisdictionField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  return (
    <Bound<Jurisdiction, Form, null> to={props}>
      {(state) => (
        <PickerBox<Jurisdiction>
          {...props}
          {...state}
          shown={state.value ? jurisdictionName(state.value) : undefined}
          pick={() => pickJurisdiction({ title: props.label, selected: state.value })}
        />
      )}
    </Bound>
  );
}
