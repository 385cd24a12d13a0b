import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { confirmByTouch } from '@/lib/haptics';

import { useWithPro } from '../access/useWithPro';
import type { Action } from '../buttons/Button';
import { useTask } from '../feedback/useTask';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { confirm } from '../overlay/confirm';
import { toast } from '../overlay/toast';

interface RecordKind<Form> {
  /** "trip", "truck" or "fuel stop". */
  noun: string;
  /** Something outside the form's fields has changed. */
  unsaved?: boolean;
  /** A last question before saving. */
  approve?: (values: Form) => Promise<boolean>;
  save: (values: Form) => Promise<void>;
  remove: () => Promise<void>;
  /** What goes with the record when it is deleted. */
  loss: string;
}

interface Buttons {
  saveButton: Action & { busy: boolean };
  deleteButton: Required<Action>;
}

/** What every record's screen does alike: guard unsaved changes, save once, and ask before deleting. */
export function useRecordForm<Form extends FieldValues>(
  form: UseFormReturn<Form>,
  { noun, unsaved = false, approve, save, remove, loss }: RecordKind<Form>,
): Buttons {
  const withPro = useWithPro();
  const task = useTask();
  const leave = useLeaveGuard(form.formState.isDirty || unsaved);

  // An error can be mended from another field, such as the unit or the start odometer.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ isSubmitted }) => void (isSubmitted && form.trigger()),
      }),
    [form],
  );

  function finish(done: string): void {
    confirmByTouch();
    toast(`${noun[0].toUpperCase()}${noun.slice(1)} ${done}.`);
    leave();
  }

  const saveIfValid = form.handleSubmit(async (values) => {
    if (approve && !(await approve(values))) return;
    await save(values);
    finish('saved');
  });

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: `Delete this ${noun}?`,
      body: `${loss} This can't be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure) await task.run('Not deleted', () => remove().then(() => finish('deleted')));
  }

  return {
    saveButton: {
      label: 'Save',
      busy: task.busy,
      onPress: withPro(() => task.run('Not saved', saveIfValid)),
    },
    deleteButton: { label: `Delete ${noun}`, icon: 'trash-outline', onPress: withPro(askToDelete) },
  };
}
