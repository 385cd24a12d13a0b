import { noteSchema } from '@/actions/review';

import { askForText } from '../overlay/askForText';

/** Asks why review items are being dismissed. `act` titles the sheet and its button. */
export const askForNote = (
  act: string,
  about: string,
  save: (note: string) => Promise<void>,
): Promise<boolean> =>
  askForText({
    title: act,
    body: `${about} Your note is kept with the record, for an auditor to read.`,
    label: 'Note',
    multiline: true,
    schema: noteSchema,
    confirmLabel: act,
    save,
  });
