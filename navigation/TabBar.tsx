import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import { layout, TAB_BAR_HEIGHT } from '../components/metrics';
import Tappable from '../components/Tappable';
import { useLocale } from '../context/locale';
import { useTheme } from '../context/useTheme';
import { TABS } from './tabs';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const { t } = useLocale();
  return (
    <View role="navigation" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" style={[layout.column, styles.bar]}>
        {TABS.map(({ name, icon }, index) => {
          const current = state.index === index;
          const open = () => {
            // The current tab's stack hears this, and goes back to its first screen.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            if (!current) navigation.navigate(name);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={current}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={icon} size={24} />
              <View style={[styles.mark, current && { backgroundColor: theme.ink }]} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TAB_BAR_HEIGHT, flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 5 },
  mark: { width: 28, height: 2, borderRadius: 1 },
});
