import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../base/useAnnouncement';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  body?: string;
  onRetry?: () => void;
  /** Goes under the retry button. */
  children?: ReactNode;
}

export function FailedState({
  title = "This didn't load.",
  body = 'Your saved records are unchanged.',
  onRetry,
  children,
}: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View role="alert" className="grow">
      <EmptyState
        tone="error"
        icon="alert-circle-outline"
        title={title}
        body={body}
        action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
      >
        {children}
      </EmptyState>
    </View>
  );
}
