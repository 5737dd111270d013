import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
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

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const { tabs } = useStrings().common;

  return (
    <Tabs
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: { fontSize: typeSize.heading, fontWeight: '700' },
        headerRightContainerStyle: { paddingRight: space.tight },
        tabBarInactiveTintColor: colors.inkSoft,
        tabBarStyle: { backgroundColor: colors.panel },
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
