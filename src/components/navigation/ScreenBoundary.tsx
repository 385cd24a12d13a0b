import { Component, type ReactNode } from 'react';

import { Button } from '../buttons/Button';
import { FailedState } from '../feedback/FailedState';
import { Screen } from '../layout/Screen';

interface Props {
  /** A way out, for a screen with no tab bar under it. */
  onBack?: () => void;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

/** Keeps a crash to one screen, so that the others and a running trip carry on. */
export class ScreenBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Screen>
        <FailedState
          title="This screen stopped working."
          body="Your saved records are unchanged, and any trip in progress is still recording."
          onRetry={() => this.setState({ crashed: false })}
        >
          {onBack && <Button variant="text" label="Go back" onPress={onBack} />}
        </FailedState>
      </Screen>
    );
  }
}
