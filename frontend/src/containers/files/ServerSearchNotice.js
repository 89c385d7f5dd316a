import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice.js';
import { SPACING } from '../../theme/metrics.js';

/** Says that a search may lack games, for as long as it may. `search` is from useServerSearch. */
export default function ServerSearchNotice({ search }) {
  const { t } = useTranslation();
  if (search.status === 'unneeded' || search.status === 'answered') return null;
  return search.status === 'searching' ? (
    <Notice
      icon="cloud-sync-outline"
      message={t('positionSearch.askingServer')}
      style={styles.notice}
    />
  ) : (
    <Notice
      tone="warning"
      message={t('positionSearch.incomplete')}
      action={{ label: t('common.retry'), onPress: search.retrySearch }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.small },
});
