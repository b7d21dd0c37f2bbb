import LegalPage from '../components/membership/LegalPage';
import { useLocale } from '../context/locale';

const PARTS = ['local', 'audio', 'sync', 'time', 'purchases', 'tracking'] as const;

export default function Privacy() {
  const { t } = useLocale();
  const parts = PARTS.map((part) => ({
    heading: t(`privacy.${part}.heading`),
    text: t(`privacy.${part}.text`),
  }));
  return <LegalPage title={t('privacy.title')} icon="lock-closed" parts={parts} />;
}
