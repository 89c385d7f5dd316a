import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice.js';
import { useFormatters } from '../../i18n/formatters.js';
import OfflineBanner from '../OfflineBanner.js';

/** Says why a round's boards are not live: this device's connection, or the venue's feed. */
export default function FeedBanner({ round, connection, cachedAt }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isDisconnected = connection.disconnectedAt !== null;
  if (isDisconnected || cachedAt || !round?.staleSince) {
    return (
      <OfflineBanner
        cachedAt={cachedAt ?? connection.disconnectedAt}
        isDisconnected={isDisconnected}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="access-point-off"
      message={t('broadcasts.staleFeed', { time: formatTime(round.staleSince) })}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: 0 },
});
