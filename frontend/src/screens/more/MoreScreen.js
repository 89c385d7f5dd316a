import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import TopBar from '../../components/TopBar.js';
import TwoColumns from '../../components/TwoColumns.js';
import { APP_NAME } from '../../config/appName.js';
import AccountRow from '../../containers/account/AccountRow.js';
import SubscriptionRow from '../../containers/account/SubscriptionRow.js';
import SignInGate from '../../containers/SignInGate.js';
import CloudSessionCard from '../../containers/engine/CloudSessionCard.js';
import { useTools } from '../../hooks/useTools.js';
import { selectIsSubscriber } from '../../store/sessionSlice.js';
import NavigationRow from './NavigationRow.js';
import OfflineDatabaseRow from './OfflineDatabaseRow.js';

function ToolsSection() {
  const { t } = useTranslation();
  const tools = useTools();
  return (
    <Section title={t('tools.title')}>
      <Card isFlush>
        {tools.map((tool) => (
          <ListRow key={tool.icon} hasChevron {...tool} />
        ))}
        <NavigationRow route="CloudEngine" icon="cloud-outline" label={t('cloud.title')} />
      </Card>
    </Section>
  );
}

function ProSection() {
  const { t } = useTranslation();
  const proBadge = !useSelector(selectIsSubscriber) && <Badge label={t('subscription.pro')} />;
  return (
    <Section title={t('subscription.title')}>
      <Card isFlush>
        <SubscriptionRow />
        <NavigationRow
          route="ProBoard"
          icon="fullscreen"
          label={t('proBoard.title')}
          trailing={proBadge}
        />
        <OfflineDatabaseRow trailing={proBadge} />
      </Card>
    </Section>
  );
}

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('tabs.names.more')} />
      <ScrollContent>
        <CloudSessionCard />
        <SignInGate isInline message={t('home.guestMessage')}>
          <Card isFlush>
            <AccountRow
              hasChevron
              detail={t('account.manage')}
              onPress={() => navigation.navigate('Account')}
            />
          </Card>
        </SignInGate>
        <TwoColumns splitIndex={2}>
          <Section title={APP_NAME}>
            <Card isFlush>
              <NavigationRow route="Settings" icon="cog-outline" label={t('settings.title')} />
              <NavigationRow route="About" icon="information-outline" label={t('about.title')} />
            </Card>
          </Section>
          <ProSection />
          <ToolsSection />
        </TwoColumns>
      </ScrollContent>
    </ScreenFrame>
  );
}
