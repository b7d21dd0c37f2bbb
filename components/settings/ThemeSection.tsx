import { useNavigation } from '@react-navigation/native';
import { isPaidTheme } from '../../billing/products';
import { useLocale } from '../../context/locale';
import { saveSetting } from '../../context/settings';
import { FREE_THEMES, themeSetting, useThemeInUse } from '../../context/useTheme';
import Choices from '../Choices';
import Row from '../Row';
import Section from '../Section';

export default function ThemeSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const inUse = useThemeInUse();
  return (
    <Section title={t('themes.title')}>
      <Choices
        hideLabel
        label={t('themes.title')}
        options={FREE_THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={inUse}
        onChoose={(theme) => saveSetting(themeSetting, theme)}
      />
      <Row
        icon="color-palette"
        title={t('themes.paid')}
        lines={[
          isPaidTheme(inUse) ? t('themes.using', { theme: t(`themes.${inUse}.name`) }) : t('themes.tryOn'),
        ]}
        onPress={() => navigation.navigate('Themes')}
      />
    </Section>
  );
}
