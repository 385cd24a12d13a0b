import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '../buttons/Button';
import { openSheet } from '../overlay/openSheet';
import { toast } from '../overlay/toast';
import { useColors, useScheme } from '../theme/theme';

interface Request {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** Named, so that the answer holds if the phone changes zone while the picker is open. */
  timeZoneName: string;
}

function IosPicker({
  value,
  onDone,
  ...request
}: Request & { onDone: (date: Date) => void }): ReactNode {
  const [draft, setDraft] = useState(value);
  const colors = useColors();
  const scheme = useScheme();
  return (
    <>
      <DateTimePicker
        {...request}
        value={draft}
        onValueChange={(_, date) => setDraft(date)}
        display={request.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.brand}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onDone(draft)} />
    </>
  );
}

/** The phone's own picker: a dialog on Android, and in a sheet on iOS. */
export function pickDateTime(title: string, request: Request): Promise<Date | undefined> {
  if (Platform.OS === 'ios') {
    return openSheet<Date>({
      title,
      content: (close) => <IosPicker {...request} onDone={close} />,
    });
  }
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      ...request,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: () => {
        toast(`The ${request.mode} picker didn't open. Try again.`);
        resolve(undefined);
      },
    }),
  );
}
