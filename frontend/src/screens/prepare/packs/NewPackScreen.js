import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../../components/ScreenFrame.js';
import TopBar from '../../../components/TopBar.js';
import LeaveGuard from '../../../containers/LeaveGuard.js';
import OfflineBanner from '../../../containers/OfflineBanner.js';
import { useDraftState } from '../../../hooks/useDraftState.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useHardwareBack } from '../../../hooks/useHardwareBack.js';
import { useSingleFlight } from '../../../hooks/useSingleFlight.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { useCreatePackMutation } from '../../../store/playersApi.js';
import EntryListForm from './EntryListForm.js';
import MatchReview from './MatchReview.js';

export default function NewPackScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const [draft, setDraft] = useDraftState('entryList', { name: '', text: '' });
  const [matches, setMatches] = useState(null);
  const [createPack, { data: pack, isLoading }] = useCreatePackMutation();
  const returnToList = () => setMatches(null);
  useHardwareBack(matches !== null, returnToList);

  useEffect(() => {
    if (!pack) return;
    const packRoute = { screen: 'Pack', params: { packId: pack.id, startsDownload: true } };
    navigation.navigate('MainTabs', { screen: 'PrepareTab', params: packRoute }, { pop: true });
  }, [navigation, pack]);

  const savePack = useSingleFlight((players) => {
    const name = draft.name.trim() || t('packs.defaultName', { date: formatDate(Date.now()) });
    return createPack({ name, players }).unwrap().catch(showError);
  });

  return (
    <ScreenFrame>
      <TopBar
        title={matches ? t('packs.review.title') : t('packs.create')}
        onBack={matches ? returnToList : navigation.goBack}
      />
      <OfflineBanner usesPack />
      {matches ? (
        <MatchReview matches={matches} isSaving={isLoading} onSave={savePack} />
      ) : (
        <EntryListForm draft={draft} onChange={setDraft} onMatched={setMatches} />
      )}
      {draft.text !== '' && !pack && <LeaveGuard />}
    </ScreenFrame>
  );
}
