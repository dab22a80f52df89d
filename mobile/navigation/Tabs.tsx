import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { Icon } from '@tabler/icons-react-native';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconFlameFilled from '@tabler/icons-react-native/IconFlameFilled';
import IconHeart from '@tabler/icons-react-native/IconHeart';
import IconHeartFilled from '@tabler/icons-react-native/IconHeartFilled';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts } from '@/lib/fonts';
import { palettes, space, useColors, type Colors } from '@/lib/theme';
import { FeedScreen } from '@/screens/FeedScreen';
import { MyTorahScreen } from '@/screens/MyTorahScreen';
import { SederScreen } from '@/screens/SederScreen';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const colors = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Tab.Navigator
      screenOptions={({ route }) =>
        barOptions(route.name === 'Feed' ? palettes.dark : colors, height)
      }
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={tabOptions('Feed', IconPlayerPlay, IconPlayerPlayFilled)}
      />
      <Tab.Screen
        name="Seder"
        component={SederScreen}
        options={tabOptions('Seder', IconFlame, IconFlameFilled)}
      />
      <Tab.Screen
        name="MyTorah"
        component={MyTorahScreen}
        options={tabOptions('My Torah', IconHeart, IconHeartFilled)}
      />
    </Tab.Navigator>
  );
}

function barOptions(colors: Colors, height: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.brandInk,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
    tabBarStyle: {
      height,
      paddingTop: space.xs,
      backgroundColor: colors.card,
      borderTopColor: colors.line,
    },
  };
}

function tabOptions(title: string, Outline: Icon, Filled: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) =>
      focused ? <Filled color={color} /> : <Outline color={color} />,
  };
}
