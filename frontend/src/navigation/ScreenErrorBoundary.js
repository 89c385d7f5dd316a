import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../components/ScreenFrame.js';
import { useAnnouncement } from '../components/ScreenReaderContext.js';
import StatusMessage from '../components/StatusMessage.js';
import TopBar from '../components/TopBar.js';
import { APP_NAME } from '../config/appName.js';
import { ScreenDraftsContext } from '../hooks/useDraftState.js';

function CrashMessage({ navigation, onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));
  return (
    <ScreenFrame hasBottomInset>
      <TopBar title={APP_NAME} onBack={navigation.canGoBack() ? navigation.goBack : undefined} />
      <StatusMessage
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

/** Confines a rendering error to one screen. The store and the screen's drafts are unaffected. */
export default class ScreenErrorBoundary extends Component {
  state = { hasCrashed: false };
  screenDrafts = {
    drafts: new Map(),
    releaseDraft: (draftName) => {
      if (!this.state.hasCrashed) this.screenDrafts.drafts.delete(draftName);
    },
  };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasCrashed) {
      return <ScreenDraftsContext value={this.screenDrafts}>{children}</ScreenDraftsContext>;
    }
    return (
      <CrashMessage navigation={navigation} onRetry={() => this.setState({ hasCrashed: false })} />
    );
  }
}
