import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import TopBar from '../../components/TopBar.js';
import SignInGate from '../../containers/SignInGate.js';
import { useTools } from '../../hooks/useTools.js';
import { selectUser, signOut } from '../../store/sessionSlice.js';

export default function MoreScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const tools = useTools();
  return (
    <ScreenFrame>
      <TopBar title={t('tabs.names.more')} />
      <ScrollContent>
        <SignInGate isInline message={t('home.guestMessage')}>
          <Card isFlush>
            <ListRow
              icon="logout"
              label={t('common.signOut')}
              detail={user?.email}
              onPress={() => dispatch(signOut())}
            />
          </Card>
        </SignInGate>
        <Section title={t('tools.title')}>
          <Card isFlush>
            {tools.map((tool) => (
              <ListRow key={tool.icon} hasChevron {...tool} />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
