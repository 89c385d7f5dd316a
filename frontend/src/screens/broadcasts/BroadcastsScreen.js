import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { useBroadcastList } from '../../hooks/useLiveBroadcast.js';
import { useWindowLayout } from '../../theme/layout.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics.js';
import EventCard from './EventCard.js';
import { getEventStatus } from './rounds.js';

const SECTION_STATUSES = ['live', 'ongoing', 'upcoming', 'finished'];

function EventSection({ status, broadcasts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useWindowLayout();
  if (broadcasts.length === 0) return null;

  function renderCard(broadcast, index) {
    const hasPreview = status === 'live' && index === 0;
    return (
      <EventCard
        key={broadcast.id}
        broadcast={broadcast}
        hasPreview={hasPreview}
        onPress={() => navigation.navigate('BroadcastEvent', { broadcastId: broadcast.id })}
        style={isWide && !hasPreview ? styles.halfWidth : styles.fullWidth}
      />
    );
  }

  return (
    <Section title={t(`broadcasts.sections.${status}`)}>
      <View style={styles.cards}>{broadcasts.map(renderCard)}</View>
    </Section>
  );
}

function EventList() {
  const { t } = useTranslation();
  const query = useBroadcastList();
  return (
    <>
      <OfflineBanner query={query} />
      <QueryBoundary
        hasBanner={false}
        query={query}
        skeleton={<SkeletonRows isBlock rowCount={3} rowHeight={116} style={styles.skeleton} />}
      >
        {({ broadcasts }) => (
          <ScrollContent>
            {broadcasts.length === 0 && (
              <StatusMessage
                icon="trophy-outline"
                title={t('broadcasts.emptyTitle')}
                message={t('broadcasts.emptyMessage')}
                action={{
                  label: t('broadcasts.checkAgain'),
                  isBusy: query.isFetching,
                  onPress: query.refetch,
                }}
              />
            )}
            {SECTION_STATUSES.map((status) => (
              <EventSection
                key={status}
                status={status}
                broadcasts={broadcasts.filter((broadcast) => getEventStatus(broadcast) === status)}
              />
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </>
  );
}

export default function BroadcastsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('tabs.names.broadcasts')} />
      <SignInGate icon="trophy-outline" message={t('broadcasts.signIn')}>
        <EventList />
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
