import { useState, type ReactNode } from 'react';

import { deleteAllData } from '@/actions/deleteAllData';
import { Banner, Button, openSheet, Text, TextField, useTask } from '@/components';

function DeleteAllForm({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const task = useTask();
  const [typed, setTyped] = useState('');
  return (
    <>
      <Banner
        tone="warning"
        title="IFTA records must be kept for four years"
        body="Export each quarter's supporting records before you delete them."
      />
      <Text className="text-soft">
        This removes every truck, trip, fuel stop, receipt, export and setting from this phone, and
        stops tracking and reminders. It cannot be undone. Your subscription is kept.
      </Text>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <Button
        variant="danger"
        label="Delete all data"
        disabled={typed.trim() !== 'DELETE'}
        busy={task.busy}
        onPress={() =>
          task.run('Not everything was deleted', () => deleteAllData().then(onDeleted))
        }
      />
    </>
  );
}

/** Resolves true once everything is gone. */
export const askToDeleteAll = (): Promise<true | undefined> =>
  openSheet<true>({
    title: 'Delete all data?',
    content: (close) => <DeleteAllForm onDeleted={() => close(true)} />,
  });
