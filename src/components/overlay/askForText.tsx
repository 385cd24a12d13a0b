import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { Text } from '../base/Text';
import { Button } from '../buttons/Button';
import { useTask } from '../feedback/useTask';
import { TextField } from '../fields/TextField';
import { useDismissGuard } from './dismissal';
import { openSheet } from './openSheet';

interface Question {
  body: string;
  label: string;
  value?: string;
  multiline?: boolean;
  schema: StringSchema<string>;
  confirmLabel: string;
  /** The sheet stays open, with its text, if this fails. */
  save: (text: string) => Promise<void>;
}

function TextForm({
  body,
  label,
  value = '',
  multiline,
  schema,
  confirmLabel,
  save,
}: Question): ReactNode {
  const task = useTask();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ text: schema })),
    defaultValues: { text: value },
  });
  useDismissGuard(formState.isDirty);
  return (
    <>
      <Text className="text-soft">{body}</Text>
      <TextField autoFocus control={control} name="text" label={label} multiline={multiline} />
      <Button
        label={confirmLabel}
        busy={task.busy}
        onPress={handleSubmit(({ text }) => task.run('Not saved', () => save(text)))}
      />
    </>
  );
}

/** A sheet with one field. Resolves true once it is saved. */
export async function askForText({
  title,
  save,
  ...question
}: Question & { title: string }): Promise<boolean> {
  const saved = await openSheet<true>({
    title,
    content: (close) => (
      <TextForm {...question} save={(text) => save(text).then(() => close(true))} />
    ),
  });
  return saved ?? false;
}
