import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/ChipRow.js';
import IconButton from '../../components/IconButton.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import TopBar from '../../components/TopBar.js';
import SignInGate from '../../containers/SignInGate.js';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics.js';
import MasterGameList from './MasterGameList.js';
import SearchFilters from './SearchFilters.js';

/** The games of a search on a phone. `canRefine` is set when no form lies beneath this screen. */
export default function MasterGamesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { criteria, orientation, canRefine } = route.params;
  const changeCriteria = (changes) =>
    navigation.setParams({ criteria: { ...criteria, ...changes } });
  return (
    <ScreenFrame>
      <TopBar title={t('gameSearch.gamesTitle')} onBack={navigation.goBack}>
        {canRefine && (
          <IconButton
            icon="filter-variant"
            label={t('gameSearch.refine')}
            onPress={() => navigation.replace('GameSearch', { criteria, orientation })}
          />
        )}
      </TopBar>
      <SignInGate icon="database-search-outline" message={t('gameSearch.hint')}>
        <View style={styles.filters}>
          <ChipRow>
            <SearchFilters criteria={criteria} onChange={changeCriteria} />
          </ChipRow>
        </View>
        <MasterGameList criteria={criteria} orientation={orientation} />
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
