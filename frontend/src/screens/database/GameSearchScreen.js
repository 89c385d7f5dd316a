import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Deferred from '../../components/Deferred.js';
import IconButton from '../../components/IconButton.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import TopBar from '../../components/TopBar.js';
import SignInGate from '../../containers/SignInGate.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../theme/layout.js';
import GameSearchForm from './GameSearchForm.js';
import GamesPane from './GamesPane.js';
import { useGameSearchForm } from './useGameSearchForm.js';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * The search form and its games: side by side in a wide window, and otherwise the one used last.
 * With `params.criteria` it opens on their games.
 */
export default function GameSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const { criteria: initialCriteria, orientation } = route.params ?? {};
  const [criteria, setCriteria] = useState(initialCriteria);
  const [activePane, setActivePane] = useState(initialCriteria ? 'games' : 'form');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isFormHidden = !isWide && activePane === 'games';
  const showForm = () => setActivePane('form');

  function showGames(nextCriteria) {
    setCriteria(nextCriteria);
    setActivePane('games');
  }

  function searchGames(nextCriteria) {
    Keyboard.dismiss();
    setWasSubmitted(true);
    showGames(nextCriteria);
  }

  const form = useGameSearchForm({ initialCriteria, onEdit: showForm, onSearch: searchGames });

  function changeCriteria(changes) {
    form.changeValues(changes);
    showGames({ ...criteria, ...changes });
  }

  usePreventRemove(isFormHidden && wasSubmitted, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) showForm();
    else navigation.dispatch(action);
  });

  return (
    <ScreenFrame>
      <TopBar
        title={isFormHidden ? t('gameSearch.gamesTitle') : t('gameSearch.title')}
        onBack={navigation.goBack}
      >
        {isFormHidden && !wasSubmitted && (
          <IconButton icon="filter-variant" label={t('gameSearch.refine')} onPress={showForm} />
        )}
      </TopBar>
      <SignInGate icon="database-search-outline" message={t('gameSearch.hint')}>
        <View style={styles.columns}>
          <View
            style={[isWide ? styles.sideColumn : styles.mainColumn, isFormHidden && styles.hidden]}
          >
            <GameSearchForm {...form} orientation={orientation} />
          </View>
          {(isWide || isFormHidden) && (
            <View style={styles.mainColumn}>
              <Deferred>
                <GamesPane
                  criteria={criteria}
                  orientation={orientation}
                  isBesideForm={isWide}
                  onChangeCriteria={changeCriteria}
                />
              </Deferred>
            </View>
          )}
        </View>
      </SignInGate>
    </ScreenFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    sideColumn: { width: '44%', maxWidth: 400, borderEndWidth: 1, borderColor: colors.border },
    mainColumn: { flex: 1 },
    hidden: { display: 'none' },
  });
