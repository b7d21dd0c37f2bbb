import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import LayoutDirection from '../../device/LayoutDirection';
import { MINUTE_MS } from '../../records/time';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { layout } from '../metrics';

interface Props {
  label: string;
  minuteMs: number | null;
  dialUtcOffsetMin: number;
  onChange(minuteMs: number): void;
}

/** A full minute as the dial shows it, between buttons for the minute before and after. */
export default function MinuteStepper({ label, minuteMs, dialUtcOffsetMin, onChange }: Props) {
  const { t, format } = useLocale();
  const step = (minutes: number) => () => minuteMs !== null && onChange(minuteMs + minutes * MINUTE_MS);
  const onDial = (time: Date) =>
    format.isolate(
      `${format.number(time.getUTCHours() % 12 || 12)}:${format.dateParts(time, { minute: '2-digit', second: '2-digit', timeZone: 'UTC' })}`,
    );
  return (
    <View>
      <AppText kind="label" tone="muted" centred>
        {label}
      </AppText>
      <LayoutDirection rtl={false}>
        <View style={layout.row}>
          <IconButton icon="remove-circle-outline" label={t('reading.minuteEarlier')} onPress={step(-1)} />
          <AppText kind="section" centred testID="dial-minute" style={layout.fill}>
            {minuteMs === null ? '–' : onDial(new Date(minuteMs + dialUtcOffsetMin * MINUTE_MS))}
          </AppText>
          <IconButton icon="add-circle-outline" label={t('reading.minuteLater')} onPress={step(1)} />
        </View>
      </LayoutDirection>
    </View>
  );
}
