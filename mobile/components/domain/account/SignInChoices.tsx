import { useNavigation } from '@react-navigation/native';
import IconMail from '@tabler/icons-react-native/IconMail';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorLine } from '@/components/forms/ErrorLine';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { messageOf } from '@/lib/api';
import { useTask } from '@/lib/hooks/useTask';
import { useSignIn } from '@/lib/queries/signIn';
import { useServices } from '@/lib/services/services';
import { palettes, space } from '@/lib/theme';

/** Google's own button is this wide, and the others match it. */
const BUTTON_WIDTH = 312;

export function SignInChoices(): ReactNode {
  const navigation = useNavigation();
  const { signInProviders } = useServices();
  const { signInWith } = useSignIn();
  const signingIn = useTask();

  return (
    <View style={styles.choices}>
      {signingIn.isRunning && (
        <ActivityIndicator aria-label="Signing in" color={palettes.dark.white} />
      )}
      <ErrorLine message={messageOf(signingIn.error)} />
      {signInProviders.map((provider) => (
        <provider.Button
          key={provider.name}
          onPress={() => void signingIn.run(() => signInWith(provider))}
        />
      ))}
      <Button
        kind="glass"
        icon={IconMail}
        label="Continue with email"
        disabled={signingIn.isRunning}
        onPress={() => navigation.navigate('Email')}
      />
      <Text variant="small" color="softWhite" centered>
        No ads. No tracking.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { width: '100%', maxWidth: BUTTON_WIDTH, alignSelf: 'center', gap: space.md },
});
