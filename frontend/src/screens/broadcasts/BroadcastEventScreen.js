import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLiveBroadcast } from '../../hooks/useLiveBroadcast.js';
import EventContent from './EventContent.js';
import EventHeader from './EventHeader.js';
import { getEventStatus } from './rounds.js';

export default function BroadcastEventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, broadcast, connection } = useLiveBroadcast(route.params.broadcastId);
  const [searchText, setSearchText] = useState(null);
  useKeepAwake(broadcast !== undefined && getEventStatus(broadcast) === 'live');

  function renderContent() {
    if (broadcast.rounds.length === 0) {
      return (
        <StatusMessage
          icon="calendar-clock-outline"
          title={t('broadcasts.noRounds')}
          message={t('broadcasts.noRoundsMessage')}
        />
      );
    }
    return (
      <EventContent broadcast={broadcast} connection={connection} searchText={searchText ?? ''} />
    );
  }

  return (
    <ScreenFrame>
      {broadcast ? (
        <EventHeader
          broadcast={broadcast}
          searchText={searchText}
          onChangeSearchText={setSearchText}
        />
      ) : (
        <TopBar title={t('tabs.names.broadcasts')} onBack={navigation.goBack} />
      )}
      <SignInGate icon="trophy-outline" message={t('broadcasts.signIn')}>
        <QueryBoundary query={query} hasBanner={false}>
          {renderContent}
        </QueryBoundary>
      </SignInGate>
    </ScreenFrame>
  );
}
