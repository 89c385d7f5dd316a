// Each search counts against the daily limit, so typing starts one only after a clear pause.
import { MAX_NAME_LENGTH } from '@rookscout/core/contracts/players.js';
import { transliterate } from '@rookscout/core/players/names.js';
import { NO_TITLE, TITLES } from '@rookscout/core/players/player.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../../components/ChipRow.js';
import DeferredUpdate from '../../../components/DeferredUpdate.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import SearchField from '../../../components/SearchField.js';
import TopBar from '../../../components/TopBar.js';
import OfflineBanner from '../../../containers/OfflineBanner.js';
import SignInGate from '../../../containers/SignInGate.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/metrics.js';
import FilterChip from '../FilterChip.js';
import FederationChip from './FederationChip.js';
import PrepareOverview from './PrepareOverview.js';
import SearchResults from './SearchResults.js';
import { useSettledText } from './useSettledText.js';

const MIN_AUTOMATIC_SEARCH_LENGTH = 2;

function PlayerSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [submittedName, setSubmittedName] = useState('');
  const [filter, setFilter] = useState({});
  const name = text.trim();
  const isSettled = useSettledText(name) === name;
  const isTooShort = name !== '' && transliterate(name).length < MIN_AUTOMATIC_SEARCH_LENGTH;
  const isReady = name === submittedName || (isSettled && !isTooShort);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('players.search.label')}
          value={text}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setText}
          onSubmitEditing={() => setSubmittedName(name)}
          style={styles.field}
        />
        <ChipRow>
          <FederationChip
            value={filter.federation}
            onChange={(federation) => setFilter({ ...filter, federation })}
          />
          <FilterChip
            label={t('players.search.title')}
            field="title"
            options={[
              ...TITLES.map((title) => ({ value: title, label: title })),
              { value: NO_TITLE, label: t('players.search.untitled') },
            ]}
            filter={filter}
            onChange={setFilter}
          />
        </ChipRow>
      </View>
      <DeferredUpdate>
        {name || filter.federation || filter.title ? (
          <SearchResults name={name} filter={filter} isReady={isReady} isTooShort={isTooShort} />
        ) : (
          <PrepareOverview />
        )}
      </DeferredUpdate>
    </>
  );
}

export default function PrepareScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('tabs.names.prepare')} />
      <SignInGate icon="account-search-outline" message={t('players.guestMessage')}>
        <OfflineBanner usesPack />
        <PlayerSearch />
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.tight,
    paddingTop: SPACING.gap,
  },
  field: { marginHorizontal: SPACING.gutter },
});
