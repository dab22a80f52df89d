import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeGoalChange } from '@/lib/seder/goalWording';
import { useSetGoal, useTodayStanding } from '@/lib/store/progress';
import { GoalChoices } from './GoalChoices';

export function ChangeGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const today = useTodayStanding();
  const setGoal = useSetGoal();
  const [chosen, setChosen] = useState(today.goal);

  function save(): void {
    if (chosen !== today.goal) setGoal(chosen);
    onClose();
  }

  return (
    <Sheet title="Daily goal" onClose={onClose}>
      <GoalChoices chosen={chosen} onChoose={setChosen} />
      <Notice
        icon={IconInfoCircle}
        lead={describeGoalChange(today, chosen)}
        text="Past days stay as they are."
      />
      <Button label="Save goal" onPress={save} />
    </Sheet>
  );
}
