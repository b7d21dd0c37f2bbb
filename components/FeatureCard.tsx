import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface Props {
  /** Its place in a stack of three, from the strongest to the lightest. */
  place: 0 | 1 | 2;
  title: string;
  icon?: IconName;
  children(colours: { fill: string; ink: string }): ReactNode;
}

export default function FeatureCard({ place, title, icon, children }: Props) {
  const colours = useTheme().features[place];
  return (
    <View style={[styles.card, { backgroundColor: colours.fill }]}>
      {icon && <Icon name={icon} size={30} color={colours.ink} />}
      <AppText kind="heading" role="heading" centred style={[styles.title, { color: colours.ink }]}>
        {title}
      </AppText>
      {children(colours)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 15, padding: 18, gap: 6, alignItems: 'center' },
  title: { fontWeight: '800' },
});
