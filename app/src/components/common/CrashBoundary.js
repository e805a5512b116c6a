import { Component } from 'react';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { restartApp } from '../../utils/restartApp';
import { EmptyState } from './EmptyState';

export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="alert" className="flex-1 justify-center bg-page">
        <EmptyState
          icon="error"
          tone="bad"
          message={t('This screen could not be shown. Check your connection and reload.')}
          action={{ label: t('Reload'), icon: 'refresh', onPress: restartApp }}
        />
      </View>
    );
  }
}
