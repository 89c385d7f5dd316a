import { useNavigation } from '@react-navigation/native';
import { SECONDS_PER_MINUTE } from '@rookscout/core/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LiveBadge from '../../components/broadcasts/LiveBadge.js';
import IconButton from '../../components/IconButton.js';
import SearchField from '../../components/SearchField.js';
import TopBar from '../../components/TopBar.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { SPACING } from '../../theme/metrics.js';
import { joinDetails } from '../../utils/joinDetails.js';
import EventEmblem from './EventEmblem.js';
import { getEventStatus } from './rounds.js';

/** `searchText` is null while the search field is closed. */
export default function EventHeader({ broadcast, searchText, onChangeSearchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, location, speed, delaySeconds } = broadcast;
  const isLive = getEventStatus(broadcast) === 'live';
  const isSearching = searchText !== null;
  useHardwareBack(isSearching, () => onChangeSearchText(null));
  const delayMinutes = Math.ceil(delaySeconds / SECONDS_PER_MINUTE);
  const subtitle = joinDetails(
    delayMinutes > 0 && t('broadcasts.delay', { minutes: delayMinutes }),
    t(`speeds.${speed}`),
    location,
  );
  const emblem = (
    <View style={styles.emblem}>
      <EventEmblem speed={speed} isLive={isLive} />
    </View>
  );
  return (
    <>
      <TopBar title={name} subtitle={subtitle} leading={emblem} onBack={navigation.goBack}>
        {isLive && <LiveBadge />}
        <IconButton
          icon="magnify"
          label={t('broadcasts.search')}
          isActive={isSearching}
          aria-expanded={isSearching}
          onPress={() => onChangeSearchText(isSearching ? null : '')}
        />
      </TopBar>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('broadcasts.searchHint')}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { marginStart: -SPACING.small, marginEnd: SPACING.tight },
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
});
