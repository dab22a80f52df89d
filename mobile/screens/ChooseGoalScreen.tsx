import { DAILY_GOALS, type DailyGoal } from '@keva/core';
import IconPlant2 from '@tabler/icons-react-native/IconPlant2';
import { useState, type ReactNode } from 'react';
import { GoalChoices } from '@/components/domain/goal/GoalChoices';
import { Intro } from '@/components/layout/Intro';
import { Screen } from '@/components/layout/Screen';
import { BackButton, TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSetGoal } from '@/lib/store/progress';
import type { ScreenProps } from '@/navigation/routes';

export function ChooseGoalScreen({ navigation }: ScreenProps<'ChooseGoal'>): ReactNode {
  const setGoal = useSetGoal();
  const [chosen, setChosen] = useState<DailyGoal>(DAILY_GOALS[0]);
  const back = <BackButton onPress={() => navigation.popTo('ChooseRabbis')} />;

  return (
    <Screen
      header={<TopBar title="Step 2 of 2" left={back} />}
      footer={<Button label="Start learning" onPress={() => setGoal(chosen)} />}
    >
      <Intro title="Set your daily time">
        Meet it and your streak grows. You can change it whenever you like.
      </Intro>
      <GoalChoices chosen={chosen} onChoose={setChosen} />
      <Notice
        icon={IconPlant2}
        lead="One Shmita day a week."
        text="Miss a single day and your streak holds."
      />
    </Screen>
  );
}
