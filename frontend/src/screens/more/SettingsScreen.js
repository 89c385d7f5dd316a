import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import Card from '../../components/Card.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import ToggleRow from '../../components/ToggleRow.js';
import TopBar from '../../components/TopBar.js';
import TwoColumns from '../../components/TwoColumns.js';
import DeleteAccountRow from '../../containers/account/DeleteAccountRow.js';
import SubscriptionRow from '../../containers/account/SubscriptionRow.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { LOCALE_NAMES } from '../../i18n/locales.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import BoardThemePicker from './BoardThemePicker.js';
import NavigationRow from './NavigationRow.js';
import OfflineDatabaseRow from './OfflineDatabaseRow.js';
import SettingMenuRow from './SettingMenuRow.js';
import { useSetting } from './useSetting.js';

const NOTATION_SAMPLE = '2. Nf3 Nc6 3. Bb5';
const HASH_SIZES_MB = [16, 32, 64, 128, 256, 512, 1024];
// The native engine applies the same cap, because Stockfish exits when it cannot allocate its hash.
const MAX_HASH_SHARE_OF_MEMORY = 1 / 8;
const BYTES_PER_MEGABYTE = 2 ** 20;

function GeneralSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.general')}>
      <Card isFlush>
        <SettingMenuRow
          name="locale"
          icon="translate"
          label={t('settings.language')}
          choices={Object.keys(LOCALE_NAMES)}
          formatChoice={(locale) => LOCALE_NAMES[locale]}
        />
        <SettingMenuRow
          name="colorScheme"
          icon="theme-light-dark"
          label={t('settings.colorScheme')}
          choices={['system', 'light', 'dark']}
          formatChoice={(scheme) => t(`settings.colorSchemes.${scheme}`)}
        />
      </Card>
    </Section>
  );
}

function BoardSection() {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const [isHapticsEnabled, setIsHapticsEnabled] = useSetting('isHapticsEnabled');
  return (
    <Section title={t('settings.board')}>
      <Card isFlush>
        <BoardThemePicker />
        <SettingMenuRow
          name="notation"
          icon="chess-knight"
          label={t('settings.notation')}
          detail={formatNotation(NOTATION_SAMPLE)}
          choices={['figurine', 'letters']}
          formatChoice={(notation) => t(`settings.notations.${notation}`)}
        />
        <ToggleRow
          icon="vibrate"
          label={t('settings.haptics')}
          value={isHapticsEnabled}
          onValueChange={setIsHapticsEnabled}
        />
      </Card>
    </Section>
  );
}

function EngineSection() {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const { cpuCount, memoryMb } = useServices().device;
  return (
    <Section title={t('settings.engine')}>
      <Card isFlush>
        <SettingMenuRow
          name="engineThreads"
          icon="cpu-64-bit"
          label={t('settings.threads')}
          detail={t('settings.threadsHint')}
          choices={Array.from({ length: cpuCount }, (_, index) => index + 1)}
          formatChoice={formatNumber}
        />
        <SettingMenuRow
          name="engineHashMb"
          icon="memory"
          label={t('settings.hash')}
          detail={t('settings.hashHint')}
          choices={HASH_SIZES_MB.filter((size) => size <= memoryMb * MAX_HASH_SHARE_OF_MEMORY)}
          formatChoice={(size) => formatBytes(size * BYTES_PER_MEGABYTE)}
        />
      </Card>
    </Section>
  );
}

function AccountSection() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Section title={t('account.title')}>
      <Card isFlush>
        <SubscriptionRow />
        <OfflineDatabaseRow />
        {isSignedIn && <DeleteAccountRow />}
      </Card>
    </Section>
  );
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <TwoColumns splitIndex={2}>
          <GeneralSection />
          <BoardSection />
          <EngineSection />
          <AccountSection />
          <Card isFlush>
            <NavigationRow route="About" icon="information-outline" label={t('about.title')} />
          </Card>
        </TwoColumns>
      </ScrollContent>
    </ScreenFrame>
  );
}
