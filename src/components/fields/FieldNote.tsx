import type { ReactNode } from 'react';

import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';

interface Props {
  id?: string;
  hint?: string;
  error?: string;
}

/** The line under a field, or under a group of them. An error takes the hint's place. */
export function FieldNote({ id, hint, error }: Props): ReactNode {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      id={id}
      variant="caption"
      role={error ? 'alert' : undefined}
      className={error ? 'font-medium text-error' : ''}
    >
      {error || hint}
    </Text>
  );
}
