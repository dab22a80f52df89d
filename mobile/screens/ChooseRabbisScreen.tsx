import { useState, type ReactNode } from 'react';
import { RabbiGrid } from '@/components/domain/rabbis/RabbiGrid';
import { Intro } from '@/components/layout/Intro';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { useFollowedIds, useSetFollowing } from '@/lib/store/follows';
import type { ScreenProps } from '@/navigation/routes';

export function ChooseRabbisScreen({ navigation }: ScreenProps<'ChooseRabbis'>): ReactNode {
  const followedIds = useFollowedIds();
  const setFollowing = useSetFollowing();
  const [chosenIds, setChosenIds] = useState(followedIds);

  function choose(rabbiId: string, isChosen: boolean): void {
    setChosenIds((ids) => (isChosen ? [...ids, rabbiId] : ids.filter((id) => id !== rabbiId)));
  }

  function goOn(): void {
    for (const id of [...followedIds, ...chosenIds]) setFollowing(id, chosenIds.includes(id));
    navigation.navigate('ChooseGoal');
  }

  const count = chosenIds.length;
  return (
    <Screen
      holdsList
      header={<TopBar title="Step 1 of 2" left={null} />}
      footer={
        <Button
          label={count > 0 ? `Continue with ${count}` : 'Continue'}
          disabled={count === 0}
          onPress={goOn}
        />
      }
    >
      <RabbiGrid
        intro={<Intro title="Choose your rabbis">Their lessons will fill your feed.</Intro>}
        chosenIds={chosenIds}
        onChange={choose}
      />
    </Screen>
  );
}
