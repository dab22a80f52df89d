import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconTarget from '@tabler/icons-react-native/IconTarget';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeleteAccountDialog } from '@/components/domain/account/DeleteAccountDialog';
import { SignOutDialog } from '@/components/domain/account/SignOutDialog';
import { ChangeGoalSheet } from '@/components/domain/goal/ChangeGoalSheet';
import { StorageCard } from '@/components/domain/library/StorageCard';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CardRows } from '@/components/ui/CardRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLearner } from '@/lib/account';
import { nameGoal } from '@/lib/seder/goalWording';
import { useTodayStanding } from '@/lib/store/progress';
import { space } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';
import { version } from '@/package.json';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { email, displayName } = useLearner((state) => state.data.learner);
  const followCount = useLearner((state) => state.data.follows.length);
  const { goal } = useTodayStanding();
  const [opened, setOpened] = useState<'goal' | 'signOut' | 'delete' | null>(null);
  const close = (): void => setOpened(null);

  return (
    <Screen header={<TopBar title="Settings" />}>
      <Heading text="Learning" />
      <CardRows>
        <Row
          opens
          icon={IconTarget}
          title="Daily goal"
          value={nameGoal(goal)}
          onPress={() => setOpened('goal')}
        />
        <Row
          opens
          icon={IconUsers}
          title="Rabbis followed"
          value={`${followCount}`}
          onPress={() => navigation.navigate('Rabbis')}
        />
      </CardRows>

      <Heading text="Offline storage" />
      <StorageCard />

      <Heading text={email ?? displayName ?? 'Your account'} />
      <CardRows>
        <Row icon={IconLogout} title="Sign out" onPress={() => setOpened('signOut')} />
        <Row danger icon={IconTrash} title="Delete account" onPress={() => setOpened('delete')} />
      </CardRows>

      <Text variant="small" color="muted" centered style={styles.about}>
        {`Keva ${version} · No ads. No tracking.\nEvery lesson is shared with its rabbi’s permission.`}
      </Text>

      {opened === 'goal' && <ChangeGoalSheet onClose={close} />}
      {opened === 'signOut' && <SignOutDialog onCancel={close} />}
      {opened === 'delete' && <DeleteAccountDialog onCancel={close} />}
    </Screen>
  );
}

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" variant="small" color="muted" style={styles.heading}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  about: { marginTop: 'auto', paddingTop: space.lg },
});
