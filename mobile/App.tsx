import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Toaster } from '@/components/ui/Toaster';
import { FONT_FILES } from '@/lib/fonts';
import { ServicesContext, type Services } from '@/lib/services/services';
import { Session, SessionContext } from '@/lib/session';
import { Navigation } from '@/navigation/Navigation';

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}

export function App({ services }: { services: Services }): ReactNode {
  const [session] = useState(() => new Session(services));
  const { status } = useStore(session.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // The splash screen waits for the fonts and the stored state, and never for the network.
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'opening';

  useEffect(() => {
    void session.restore();
    return () => session.close();
  }, [session]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <Navigation />
            <Toaster />
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
