import type { ReactNode } from 'react';

import { explain } from '@/actions/explain';
import {
  Button,
  EmptyState,
  FailedState,
  Screen,
  Text,
  useTask,
  WordmarkHeader,
} from '@/components';
import { shareDatabaseFile } from '@/lib/database';
import { OpenElsewhereError } from '@/lib/errors';

interface Props {
  failure: unknown;
  onRetry: () => Promise<void>;
}

/** Shown in place of the app when the database won't open. The file is never replaced. */
export function RecoveryScreen({ failure, onRetry }: Props): ReactNode {
  const { run } = useTask();
  const retry = (): Promise<void> => run("That didn't work", onRetry);
  return (
    <Screen header={<WordmarkHeader />}>
      {failure instanceof OpenElsewhereError ? (
        <EmptyState
          icon="browsers-outline"
          title={failure.message}
          body="Your records can be open in only one tab at a time. Close the other one, then try again."
          action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
        />
      ) : (
        <FailedState title="Your records can't be opened." body={explain(failure)} onRetry={retry}>
          <Button
            variant="text"
            icon="share-outline"
            label="Share the records file"
            onPress={() => run('Not shared', shareDatabaseFile)}
          />
          <Text variant="note" className="max-w-80 text-center">
            Nothing has been deleted or replaced. Keep the app installed, and keep a copy of the
            file.
          </Text>
        </FailedState>
      )}
    </Screen>
  );
}
