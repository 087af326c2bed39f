import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from './ui/Screen';
import StateView from './ui/StateView';

const Crashed = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="alert-circle"
        tone="error"
        {...t('startup.crashed', { returnObjects: true })}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
};

/** An uncaught error in a screen would end the process, and everyone's connection with it. */
export default class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
