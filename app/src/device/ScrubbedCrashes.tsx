import { Component, type ReactNode } from 'react';
import { scrubError } from './scrub-error';

/**
 * Goes around everything. React hands an error that no boundary catches straight to the native side, past
 * the global handler, and Crashlytics would report that crash with its message.
 */
export class ScrubbedCrashes extends Component<{ children: ReactNode }> {
  override state: { crash?: Error } = {};

  static getDerivedStateFromError(error: unknown) {
    return { crash: scrubError(error) };
  }

  override render() {
    if (this.state.crash) throw this.state.crash;
    return this.props.children;
  }
}
