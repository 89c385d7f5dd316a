import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BrandMark from '../../components/BrandMark.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import TopBar from '../../components/TopBar.js';
import { APP_NAME } from '../../config/appName.js';
import CloudSessionCard from '../../containers/engine/CloudSessionCard.js';
import FileReviewCards from '../../containers/engine/FileReviewCards.js';
import AdoptionCard from '../../containers/files/AdoptionCard.js';
import BackgroundImports from '../../containers/files/BackgroundImports.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import SignInGate from '../../containers/SignInGate.js';
import { useRecentAnalyses } from '../../hooks/useRecentAnalyses.js';
import { useHasRoomForColumns, useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import EarlierAnalyses from './EarlierAnalyses.js';
import QuotaTiles from './QuotaTiles.js';
import ResumeCard from './ResumeCard.js';
import ToolGrid from './ToolGrid.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  const recentAnalyses = useRecentAnalyses();
  const { isTablet } = useWindowLayout();
  const isSideBySide = useHasRoomForColumns() && !isTablet;
  const columnStyle = isSideBySide && styles.half;
  return (
    <ScreenFrame>
      <TopBar title={APP_NAME} leading={<BrandMark size={30} />} />
      <OfflineBanner />
      <ScrollContent>
        <CloudSessionCard />
        <FileReviewCards />
        <AdoptionCard />
        <BackgroundImports />
        <View style={[styles.overview, isSideBySide && styles.row]}>
          <View style={columnStyle}>
            <ResumeCard summaries={recentAnalyses} />
          </View>
          <View style={columnStyle}>
            <SignInGate isInline message={t('home.guestMessage')}>
              <QuotaTiles />
            </SignInGate>
          </View>
        </View>
        <Section title={t('tools.title')}>
          <ToolGrid />
        </Section>
        <EarlierAnalyses summaries={recentAnalyses} />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.section },
  row: { flexDirection: 'row', gap: SPACING.gutter },
  half: { flex: 1 },
});
