import { getOppositeColor, getTurn } from '@rookscout/core/chess/fen.js';
import { findStrongerColor, getProspect } from '@rookscout/core/tablebase/verdicts.js';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import TopBar from '../../components/TopBar.js';
import EndingBoard from './EndingBoard.js';

/** Params: the `fen` to start from and its tablebase `category`. The user has the better side. */
export default function PlayEndingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fen, category } = route.params;
  const initialColor = findStrongerColor(fen, category) ?? getTurn(fen);
  const [userColor, switchSides] = useReducer(getOppositeColor, initialColor);
  const header = (
    <TopBar
      title={t('tablebase.playItOut')}
      subtitle={t(`tablebase.youPlay.${userColor}`)}
      onBack={navigation.goBack}
    >
      <IconButton
        icon="account-switch-outline"
        label={t('tablebase.switchSides')}
        onPress={switchSides}
      />
    </TopBar>
  );
  return (
    <EndingBoard
      key={userColor}
      header={header}
      startFen={fen}
      userColor={userColor}
      goal={getProspect(fen, category, userColor)}
    />
  );
}
