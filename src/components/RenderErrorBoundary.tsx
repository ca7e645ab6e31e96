import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {IconBadge} from './ui/IconBadge';
import {PillButton} from './ui/PillButton';
import {ScreenContainer} from './ui/ScreenContainer';
import {StatusMessage} from './ui/StatusMessage';

interface BoundaryState {
  hasError: boolean;
}

/** Replaces a crashed screen with a restart button. Unmounting the screen also stops its vibration. */
export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  state: BoundaryState = {hasError: false};

  static getDerivedStateFromError(): BoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer
        footer={
          <PillButton
            variant="accent"
            label="Back to Library"
            onPress={() => this.setState({hasError: false})}
          />
        }>
        <StatusMessage
          illustration={<IconBadge icon="alert-triangle" color="error" />}
          title="Something went wrong"
          description="Your songs, videos and settings are safe."
        />
      </ScreenContainer>
    );
  }
}
