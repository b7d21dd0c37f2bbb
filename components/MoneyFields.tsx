import type { Control, FieldPathByValue } from 'react-hook-form';
import { useLocale } from '../context/locale';
import FormField from './FormField';

type Name<Entry extends { currency: string }> = FieldPathByValue<Entry, string>;

/** An amount, and the form's `currency` field. */
export default function MoneyFields<Entry extends { currency: string }, Parsed>({
  control,
  name,
  label,
}: {
  control: Control<Entry, unknown, Parsed>;
  name: Name<Entry>;
  label: string;
}) {
  const { t } = useLocale();
  return (
    <>
      <FormField control={control} name={name} label={label} inputMode="decimal" />
      <FormField
        control={control}
        name={'currency' as Name<Entry>}
        label={t('fields.currency')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
