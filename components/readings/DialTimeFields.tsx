import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import LayoutDirection from '../../device/LayoutDirection';
import type { DialTime } from '../../records/dial';
import FormField from '../FormField';
import { layout } from '../metrics';

export type DialEntry = Record<keyof DialTime, string>;

export default function DialTimeFields({ control }: { control: Control<DialEntry, unknown, DialTime> }) {
  const { t } = useLocale();
  return (
    <LayoutDirection rtl={false}>
      <View style={[layout.wrap, styles.fields]}>
        {(['hours', 'minutes', 'seconds'] as const).map((part) => (
          <View key={part} style={styles.field}>
            <FormField
              control={control}
              name={part}
              large
              label={t(`reading.${part}`)}
              inputMode={part === 'seconds' ? 'decimal' : 'numeric'}
            />
          </View>
        ))}
      </View>
    </LayoutDirection>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 76 },
});
