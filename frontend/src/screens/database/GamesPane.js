import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import ScrollContent from '../../components/ScrollContent.js';
import { useAnnouncement } from '../../components/ScreenReaderContext.js';
import StatusMessage from '../../components/StatusMessage.js';
import MasterGameList from './MasterGameList.js';
import SearchFilters from './SearchFilters.js';

/** The games of `criteria`. Unless `isBesideForm`, it repeats the form's chips and position. */
export default function GamesPane({ criteria, orientation, isBesideForm, onChangeCriteria }) {
  const { t } = useTranslation();
  useAnnouncement(!isBesideForm && t('gameSearch.gamesTitle'));
  if (!criteria) {
    return (
      <ScrollContent>
        <StatusMessage
          icon="database-search-outline"
          title={t('gameSearch.gamesTitle')}
          message={t('gameSearch.hint')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {!isBesideForm && (
        <ChipRow>
          <SearchFilters criteria={criteria} onChange={onChangeCriteria} />
        </ChipRow>
      )}
      <DeferredUpdate>
        <MasterGameList criteria={criteria} orientation={orientation} hasPosition={!isBesideForm} />
      </DeferredUpdate>
    </>
  );
}
