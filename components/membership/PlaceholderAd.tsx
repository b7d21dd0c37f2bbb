import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { useTheme } from '../../context/useTheme';
import AppText from '../AppText';
import { GAP, layout } from '../metrics';

/** Stands where an ad network's banner would. Mounting it is the request: it loads its picture from the app's own files. */
export default function PlaceholderAd() {
  const { t } = useLocale();
  const theme = useTheme();
  return (
    <View accessible style={[layout.row, styles.banner, { borderColor: theme.hairline }]}>
      <Image
        accessibilityLabel=""
        source={require('../../assets/ad-placeholder.svg')}
        style={styles.picture}
      />
      <View style={layout.fill}>
        <AppText kind="label">{t('ads.label')}</AppText>
        <AppText kind="small" tone="muted">
          {t('ads.placeholder')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: GAP, borderRadius: 10, borderWidth: 1, borderStyle: 'dashed' },
  picture: { width: 44, height: 44 },
});
