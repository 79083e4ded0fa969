import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

function FailedScreen({onRetry}) {
  const {t} = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        color={colors.error}
        title={t('common.loadFailed')}
        message={t('errors.unknown')}
        actionLabel={t('common.tryAgain')}
        onAction={onRetry}
      />
    </Screen>
  );
}

/** Confines a render error to its screen. Uncaught, it ends a release build and its upload queue. */
export class ScreenErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <FailedScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
