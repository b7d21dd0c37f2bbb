import { usePro } from '../../context/entitlement';
import { useLocale } from '../../context/locale';
import { adConsentSetting } from '../../context/preferences';
import { saveSetting, useSetting } from '../../context/settings';
import LegalLinks from '../membership/LegalLinks';
import Section from '../Section';
import SwitchRow from '../SwitchRow';
import Tip from '../Tip';

export default function AdsSection() {
  const { t } = useLocale();
  const consent = useSetting(adConsentSetting);
  const pro = usePro();
  return (
    <Section title={t('ads.title')}>
      <SwitchRow
        label={t('ads.allow')}
        value={consent === 'granted'}
        onChange={(allow) => saveSetting(adConsentSetting, allow ? 'granted' : 'denied')}
      />
      <Tip>{t(pro ? 'ads.noneWithPro' : 'ads.tip')}</Tip>
      <LegalLinks />
    </Section>
  );
}
