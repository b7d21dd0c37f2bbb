import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import Button from '../Button';
import { layout } from '../metrics';

export default function LegalLinks() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={[layout.wrap, styles.links]}>
      <Button kind="link" label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
      <Button kind="link" label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
