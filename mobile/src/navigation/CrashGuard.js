import { Component } from 'react';
import { EmptyState } from '#components/EmptyState.js';

/** Keeps a screen that cannot be drawn from taking the header, the tabs and the sync with it. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown"
        hint="Your data is safe. Go back, or restart the app."
      />
    );
  }
}
