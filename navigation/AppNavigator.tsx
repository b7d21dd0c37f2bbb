import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLocale } from '../context/locale';
import { useTheme } from '../context/useTheme';
import type { Routes } from './routes';
import { screens } from './screens';
import TabBar from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator<Routes>();

export const navigationRef = createNavigationContainerRef<Routes>();

function stackScreen<Name extends keyof Routes>(name: Name) {
  return <Stack.Screen key={name} name={name} component={screens[name]} />;
}

const stackScreens = (Object.keys(screens) as (keyof Routes)[]).map(stackScreen);

export default function AppNavigator() {
  const theme = useTheme();
  const { rtl } = useLocale();
  const base = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: theme.ground } }}
    >
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, first }) => (
          <Tab.Screen key={name} name={name}>
            {() => (
              <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
                {stackScreens}
              </Stack.Navigator>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
