import type { ProviderName } from '@keva/core';
import type { Icon } from '@tabler/icons-react-native';
import IconBrandAppleFilled from '@tabler/icons-react-native/IconBrandAppleFilled';
import IconBrandGoogleFilled from '@tabler/icons-react-native/IconBrandGoogleFilled';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Api } from '@/lib/api';
import type { SignInProvider } from '@/lib/services/services';
import { BUTTON_HEIGHT, palettes, radius, space } from '@/lib/theme';

const { black, white } = palettes.light;

/** Apple and Google as the dev server plays them. */
export function standInProviders(apiUrl: string): SignInProvider[] {
  const api = new Api(apiUrl);

  const standIn = (name: ProviderName, label: string, Logo: Icon): SignInProvider => ({
    name,
    identify: () =>
      api.request({ path: `/stand-in/${name}` }, z.object({ identityToken: z.string() })),
    Button: ({ onPress }) => (
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Logo size={20} color={black} />
        <Text variant="strong" color="black">
          {label}
        </Text>
      </Touchable>
    ),
  });

  return [
    standIn('apple', 'Continue with Apple', IconBrandAppleFilled),
    standIn('google', 'Continue with Google', IconBrandGoogleFilled),
  ];
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: BUTTON_HEIGHT,
    borderRadius: radius.control,
    backgroundColor: white,
  },
});
