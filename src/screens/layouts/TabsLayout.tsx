import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { space, typeSize } from '../../theme';

const TABS = [
  { route: 'index', title: 'home', icon: 'home' },
  { route: 'tracks', title: 'tracks', icon: 'map' },
  { route: 'garage', title: 'garage', icon: 'car-sport' },
  { route: 'settings', title: 'settings', icon: 'settings' },
] as const;

/** The navigator's own 49 leaves too little room for Japanese labels. */
const TAB_BAR_HEIGHT = 58;

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tabs } = useStrings().common;

  return (
    <Tabs
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: { fontSize: typeSize.heading, fontWeight: '700' },
        headerRightContainerStyle: { paddingRight: space.tight },
        tabBarInactiveTintColor: colors.inkSoft,
        tabBarLabelStyle: { fontSize: typeSize.caption },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.panel },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: tabs[title],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'brandInk' : 'inkSoft'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
