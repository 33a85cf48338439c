import { Component, type ReactNode } from 'react';
import { commonWords } from '../i18n/common';
import { EmptyState } from './EmptyState';
import { Body, Page } from './Screen';

export class ErrorBoundary extends Component<{ onError(error: unknown): void; children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    const { action, ...words } = commonWords.crashed;
    return (
      <Page>
        <Body>
          <EmptyState
            picture="pot-of-food"
            {...words}
            action={{ label: action, onPress: () => this.setState({ hasCrashed: false }) }}
          />
        </Body>
      </Page>
    );
  }
}
