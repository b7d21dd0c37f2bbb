import Page from '../components/Page';
import AdsSection from '../components/settings/AdsSection';
import BackupSection from '../components/settings/BackupSection';
import CalibrationSection from '../components/settings/CalibrationSection';
import LanguageSection from '../components/settings/LanguageSection';
import MembershipSection from '../components/settings/MembershipSection';
import RemindersSection from '../components/settings/RemindersSection';
import SpreadsheetsSection from '../components/settings/SpreadsheetsSection';
import SyncSection from '../components/settings/SyncSection';
import ThemeSection from '../components/settings/ThemeSection';
import { useLocale } from '../context/locale';

export default function Settings() {
  const { t } = useLocale();
  return (
    <Page title={t('tabs.settings')} icon="settings-sharp">
      <MembershipSection />
      <SyncSection />
      <BackupSection />
      <SpreadsheetsSection />
      <CalibrationSection />
      <RemindersSection />
      <ThemeSection />
      <LanguageSection />
      <AdsSection />
    </Page>
  );
}
