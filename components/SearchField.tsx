import { useLocale } from '../context/locale';
import TextField from './TextField';

export default function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('collection.search')}
      placeholder={t('collection.searchHint')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
