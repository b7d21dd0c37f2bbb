import LegalPage from '../components/membership/LegalPage';
import { useLocale } from '../context/locale';

const PARTS = ['free', 'subscriptions', 'trial', 'payment', 'oneTime', 'records', 'estimates'] as const;

export default function Terms() {
  const { t } = useLocale();
  const parts = PARTS.map((part) => ({ heading: t(`terms.${part}.heading`), text: t(`terms.${part}.text`) }));
  return <LegalPage title={t('terms.title')} icon="reader" parts={parts} />;
}
