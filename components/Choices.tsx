import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import { layout, TARGET } from './metrics';
import Tappable from './Tappable';

interface Props<Value> {
  label: string;
  /** Leaves the label to screen readers, where a title already says it. */
  hideLabel?: boolean;
  /** Two to a line, unless the text is too large for that. */
  inPairs?: boolean;
  options: readonly { value: Value; label: string }[];
  /** The chosen value, or a list of them where several can be chosen. */
  value: Value | readonly Value[] | undefined;
  onChoose(value: Value): unknown;
}

/** Outlined options, with the chosen one filled and ticked. */
export default function Choices<const Value>({
  label,
  hideLabel,
  inPairs,
  options,
  value,
  onChoose,
}: Props<Value>) {
  const theme = useTheme();
  const several = Array.isArray(value);
  return (
    <View style={styles.field}>
      {!hideLabel && <AppText kind="label">{label}</AppText>}
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={layout.wrap}>
        {options.map((option) => {
          const chosen = several ? value.includes(option.value) : value === option.value;
          const color = chosen ? theme.onAction : theme.ink;
          return (
            <Tappable
              key={option.label}
              role={several ? 'checkbox' : 'radio'}
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChoose(option.value)}
              style={[
                styles.option,
                inPairs && styles.half,
                { borderColor: theme.action },
                chosen ? { backgroundColor: theme.action } : styles.unticked,
              ]}
            >
              <AppText kind="strong" centred style={{ color }}>
                {option.label}
              </AppText>
              {chosen && <Icon name="checkmark" size={TICK} color={color} />}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const TICK = 16;
const PADDING = 6;

const styles = StyleSheet.create({
  field: { gap: 6 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TARGET,
    padding: PADDING,
    borderRadius: 8,
    borderWidth: 1,
  },
  half: { minWidth: '48%' },
  // As wide as with its tick, so that choosing never moves an option to another line.
  unticked: { paddingHorizontal: PADDING + (TICK + 4) / 2 },
});
