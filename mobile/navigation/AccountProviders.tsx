import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSheetOpen } from '@/components/ui/Sheet';
import { AccountContext, type Account } from '@/lib/account';
import { clipSourcesOf } from '@/lib/playback/clipSources';
import { Deck, DeckContext } from '@/lib/playback/Deck';

export function AccountProviders({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  const [deck] = useState(() => new Deck(clipSourcesOf(account)));
  useEffect(() => () => deck.release(), [deck]);
  const isSheetOpen = useIsSheetOpen();

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <DeckContext value={deck}>
          <BottomSheetModalProvider>
            <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
              {children}
            </View>
          </BottomSheetModalProvider>
        </DeckContext>
      </QueryClientProvider>
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
