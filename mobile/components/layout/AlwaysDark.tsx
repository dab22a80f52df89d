import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { FixedMode } from '@/lib/theme';

/** For a screen that is dark whatever the phone's mode, status bar included. */
export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <FixedMode value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </FixedMode>
  );
}
