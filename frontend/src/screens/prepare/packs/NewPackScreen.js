import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import TopBar from '../../../components/TopBar.js';
import OfflineBanner from '../../../containers/OfflineBanner.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { useCreatePackMutation } from '../../../store/playersApi.js';
import EntryListForm from './EntryListForm.js';
import MatchReview from './MatchReview.js';

export default function NewPackScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const [draft, setDraft] = useState({ name: '', text: '' });
  const [matches, setMatches] = useState(null);
  const [leaveAction, setLeaveAction] = useState(null);
  const [createPack, { data: pack, isLoading }] = useCreatePackMutation();

  // Going back returns to the pasted list, and from there asks before discarding it.
  usePreventRemove(draft.text !== '' && !pack, ({ data }) =>
    matches ? setMatches(null) : setLeaveAction(data.action),
  );

  useEffect(() => {
    if (!pack) return;
    const packRoute = { screen: 'Pack', params: { packId: pack.id, startsDownload: true } };
    navigation.navigate('MainTabs', { screen: 'PrepareTab', params: packRoute }, { pop: true });
  }, [navigation, pack]);

  function savePack(players) {
    const name = draft.name.trim() || t('packs.defaultName', { date: formatDate(Date.now()) });
    createPack({ name, players }).unwrap().catch(showError);
  }

  return (
    <ScreenFrame>
      <TopBar
        title={matches ? t('packs.review.title') : t('packs.create')}
        onBack={navigation.goBack}
      />
      <OfflineBanner usesPack />
      {matches ? (
        <MatchReview matches={matches} isSaving={isLoading} onSave={savePack} />
      ) : (
        <EntryListForm draft={draft} onChange={setDraft} onMatched={setMatches} />
      )}
      {leaveAction && (
        <ConfirmDialog
          title={t('packs.discard.title')}
          message={t('packs.discard.message')}
          confirmLabel={t('packs.discard.confirm')}
          isDestructive
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </ScreenFrame>
  );
}
