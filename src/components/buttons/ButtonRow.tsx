import type { ReactNode } from 'react';

import { Columns } from '../layout/Columns';

/** Two buttons of equal width, the main one last. They stack when text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Columns minWidth={136} gap={8}>
      {children}
    </Columns>
  );
}
