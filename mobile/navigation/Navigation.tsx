import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/lib/session';
import { palettes, useMode, type Mode } from '@/lib/theme';
import { CodeScreen } from '@/screens/CodeScreen';
import { EmailScreen } from '@/screens/EmailScreen';
import { UnreadableScreen } from '@/screens/UnreadableScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { AccountProviders } from './AccountProviders';
import { LearnerStack } from './LearnerStack';
import { Stack } from './routes';

const THEMES: Record<Mode, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

/** Who is signed in chooses the screens, so signing in or out needs no navigation of its own. */
export function Navigation(): ReactNode {
  const { status, account } = useStore(useSession().store);
  const theme = THEMES[useMode()];
  if (status === 'unreadable') return <UnreadableScreen />;

  return (
    <NavigationContainer key={account?.learnerId} theme={theme}>
      <StatusBar style="auto" />
      {account ? (
        <AccountProviders account={account}>
          <LearnerStack />
        </AccountProviders>
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
