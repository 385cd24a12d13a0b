import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { jurisdictionName, type Jurisdiction } from '@/rules/jurisdictions';

import type { JurisdictionOffer } from '../pickers/jurisdictionGroups';
import { pickJurisdiction } from '../pickers/pickJurisdiction';
import { Bound, type Binding } from './Bound';
import { PickerBox, type PickerLook } from './PickerBox';

export type JurisdictionFieldProps<Form extends FieldValues> = PickerLook &
  JurisdictionOffer &
  Binding<Jurisdiction, Form, null>;

export function JurisdictionField<Form extends FieldValues>(
  props: JurisdictionFieldProps<Form>,
): ReactNode {
  const { label, leading, exclude } = props;
  return (
    <Bound<Jurisdiction, Form, null> to={props}>
      {(state) => (
        <PickerBox<Jurisdiction>
          {...props}
          {...state}
          shown={state.value ? jurisdictionName(state.value) : undefined}
          pick={() => pickJurisdiction({ title: label, leading, exclude, selected: state.value })}
        />
      )}
    </Bound>
  );
}
