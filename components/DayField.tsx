import { View } from 'react-native';
import { useFirstWeekday, useLocale } from '../context/locale';
import { useTheme } from '../context/useTheme';
import DayPicker from '../device/DayPicker';
import FieldFrame, { INPUT_TEXT, type FieldProps } from './FieldFrame';
import IconButton from './IconButton';
import { layout } from './metrics';

export interface DayFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange(day: string): void;
  maxDay?: string;
  optional?: boolean;
}

export default function DayField({ value, onChange, maxDay, optional, ...field }: DayFieldProps) {
  const theme = useTheme();
  const { t, format } = useLocale();
  const firstWeekday = useFirstWeekday();
  return (
    <FieldFrame {...field}>
      <View style={layout.fill}>
        <DayPicker
          label={field.label}
          value={value}
          text={value ? format.day(value) : t('common.chooseDate')}
          maxDay={maxDay}
          firstWeekday={firstWeekday}
          dark={theme.dark}
          style={{ ...INPUT_TEXT, color: value ? theme.ink : theme.muted }}
          onChange={onChange}
        />
      </View>
      {optional && value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearField', { field: field.label })}
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}
