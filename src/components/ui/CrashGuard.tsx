import { Component, type ReactNode } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { Callout } from './Callout';
import { Screen } from './Screen';

/** Keeps a crash to one screen, and leaves Back and the tabs working. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={t('crash.title')}>
        <Callout tone="warning">{t('crash.message')}</Callout>
        <Button
          label={t('common.tryAgain')}
          variant="primary"
          onPress={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
