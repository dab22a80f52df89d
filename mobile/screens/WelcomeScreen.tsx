import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignInChoices } from '@/components/domain/account/SignInChoices';
import { AlwaysDark } from '@/components/layout/AlwaysDark';
import { KevaMark } from '@/components/ui/KevaMark';
import { Text } from '@/components/ui/Text';
import { BANNER_GRADIENT, space } from '@/lib/theme';

export function WelcomeScreen(): ReactNode {
  return (
    <AlwaysDark>
      <LinearGradient
        colors={BANNER_GRADIENT}
        start={[0.6, 0.6]}
        end={[0.3, 0]}
        style={styles.fill}
      >
        <SafeAreaView style={styles.fill}>
          <ScrollView contentContainerStyle={styles.content}>
            <Greeting />
            <SignInChoices />
          </ScrollView>
        </SafeAreaView>
      </LinearGradient>
    </AlwaysDark>
  );
}

function Greeting(): ReactNode {
  return (
    <View style={styles.greeting}>
      <KevaMark size={112} />
      <Text role="heading" variant="giant">
        Keva
      </Text>
      <Text variant="caption" centered>
        A little Torah, every day.
      </Text>
      <Text variant="heading" color="brightGold" accessibilityLanguage="he" style={styles.verse}>
        עֲשֵׂה תוֹרָתְךָ קֶבַע
      </Text>
      <Text variant="small" color="softWhite" centered>
        Make your Torah a fixed practice · Avot 1:15
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  verse: { marginTop: space.xl, fontSize: 27, lineHeight: 44 },
});
