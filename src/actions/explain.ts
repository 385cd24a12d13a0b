import { ValidationError } from 'yup';

import { isStorageFull } from '@/lib/errors';
import { Refusal } from '@/rules/refusal';

/** Why something failed, in words to show the driver. */
export function explain(error: unknown): string {
  if (error instanceof Refusal || ValidationError.isError(error)) return error.message;
  if (isStorageFull(error)) return "Your phone's storage is full. Free some space and try again.";
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
