import { startTransition, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import SignInGate from '../../containers/SignInGate.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../theme/layout.js';
import GameSearchForm from './GameSearchForm.js';
import MasterGameList from './MasterGameList.js';

/** The search form. Wide windows show the games beside it; a phone opens them as a screen. */
export default function GameSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const { criteria: initialCriteria, orientation } = route.params ?? {};
  const [criteria, setCriteria] = useState(initialCriteria);

  const openResults = (searchedCriteria) =>
    navigation.navigate('MasterGames', { criteria: searchedCriteria, orientation });

  // Rotating to portrait keeps the games in view, unless the user is typing in the form.
  const handleNarrowing = useLatestCallback(() => {
    if (criteria && navigation.isFocused() && !Keyboard.isVisible()) openResults(criteria);
  });
  const wasWideRef = useRef(isWide);
  useEffect(() => {
    if (wasWideRef.current && !isWide) handleNarrowing();
    wasWideRef.current = isWide;
  }, [isWide, handleNarrowing]);

  function searchGames(nextCriteria) {
    Keyboard.dismiss();
    startTransition(() => setCriteria(nextCriteria));
    if (!isWide) openResults(nextCriteria);
  }

  return (
    <ScreenFrame>
      <TopBar title={t('gameSearch.title')} onBack={navigation.goBack} />
      <SignInGate icon="database-search-outline" message={t('gameSearch.hint')}>
        <View style={styles.columns}>
          <View style={isWide ? styles.sideColumn : styles.mainColumn}>
            <GameSearchForm
              initialCriteria={initialCriteria}
              orientation={orientation}
              onSearch={searchGames}
            />
          </View>
          {isWide && (
            <View style={styles.mainColumn}>
              {criteria ? (
                <MasterGameList criteria={criteria} orientation={orientation} hasPosition={false} />
              ) : (
                <ScrollContent>
                  <StatusMessage
                    icon="database-search-outline"
                    title={t('gameSearch.gamesTitle')}
                    message={t('gameSearch.hint')}
                  />
                </ScrollContent>
              )}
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
  });
