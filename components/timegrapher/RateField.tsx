import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useLocale } from '../../context/locale';
import { entryRules } from '../../records/entries';
import FormField from '../FormField';

/** A form of one signed rate. */
export function useRateForm(initial = '') {
  const { format } = useLocale();
  return useForm({
    resolver: zodResolver(z.object({ rate: entryRules(format.groupMark).number })),
    defaultValues: { rate: initial },
  });
}

/** The decimal pads have no minus sign. */
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export default function RateField({
  form,
  label,
  hint,
}: {
  form: ReturnType<typeof useRateForm>;
  label: string;
  hint: string;
}) {
  return (
    <FormField
      control={form.control}
      name="rate"
      label={label}
      hint={hint}
      keyboardType={SIGNED_KEYPAD}
      autoCorrect={false}
    />
  );
}
