import {Component, type ReactNode} from 'react';
import {i18n} from '../../locales';
import {EmptyState} from '../EmptyState';
import {BareScreen} from './BareScreen';

interface CrashState {
  hasCrashed: boolean;
}

/** A fault in drawing a screen leaves a way on, not a blank page. */
export class CrashBoundary extends Component<
  {children: ReactNode},
  CrashState
> {
  override state: CrashState = {hasCrashed: false};

  static getDerivedStateFromError(): CrashState {
    return {hasCrashed: true};
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <BareScreen>
        <EmptyState
          icon="alert-circle-outline"
          accent="danger"
          title={i18n.t('shell.crashTitle')}
          message={i18n.t('shell.crashMessage')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({hasCrashed: false}),
          }}
        />
      </BareScreen>
    );
  }
}
