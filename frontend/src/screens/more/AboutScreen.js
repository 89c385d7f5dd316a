import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LICENSES from '../../../assets/generated/licenses.json';
import appPackage from '../../../package.json';
import BrandMark from '../../components/BrandMark.js';
import Card from '../../components/Card.js';
import Dialog from '../../components/Dialog.js';
import DirectionView from '../../components/DirectionView.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import TopBar from '../../components/TopBar.js';
import Typography from '../../components/Typography.js';
import { APP_NAME } from '../../config/appName.js';
import { SPACING } from '../../theme/metrics.js';

function LicenseRow({ role, name, license, text }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={name}
        detail={role && t(`about.roles.${role}`)}
        value={license}
        hasChevron={Boolean(text)}
        onPress={text ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={name} onClose={() => setIsOpen(false)}>
          <DirectionView>
            <Typography isLtr selectable color="secondary">
              {text}
            </Typography>
          </DirectionView>
        </Dialog>
      )}
    </>
  );
}

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const [areLibrariesShown, setAreLibrariesShown] = useState(false);
  return (
    <ScreenFrame>
      <TopBar title={t('about.title')} onBack={navigation.goBack} />
      <ScrollContent isForm>
        <View style={styles.identity}>
          <BrandMark size={72} />
          <Typography variant="title">{APP_NAME}</Typography>
          <Typography color="muted">
            {t('about.version', { version: appPackage.version })}
          </Typography>
        </View>
        <Section title={t('about.licenses')}>
          <Card isFlush>
            {LICENSES.credits.map((credit) => (
              <LicenseRow key={credit.name} {...credit} />
            ))}
          </Card>
        </Section>
        <Typography variant="detail" color="muted" selectable>
          {t('about.engineNotice', { url: 'stockfishchess.org' })}
        </Typography>
        <Card isFlush>
          <ListRow
            icon="package-variant-closed"
            label={t('about.libraries')}
            aria-expanded={areLibrariesShown}
            trailing={
              <Icon
                name={areLibrariesShown ? 'chevron-up' : 'chevron-down'}
                size={20}
                color="muted"
              />
            }
            onPress={() => setAreLibrariesShown(!areLibrariesShown)}
          />
          {areLibrariesShown &&
            LICENSES.libraries.map((library) => <LicenseRow key={library.name} {...library} />)}
        </Card>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.tight, marginTop: SPACING.gutter },
});
