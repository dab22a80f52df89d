import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLearner } from '@/lib/account';
import { haptics } from '@/lib/haptics';
import { useIsTodayLearned, useToday } from '@/lib/store/progress';

interface GoalMoment {
  isSheetOpen: boolean;
  /** Call between clips. It opens the sheet if the goal is met and has not been marked today. */
  offerSheet(): void;
  closeSheet(): void;
}

/** Marks the moment that the goal is met in a pager: a haptic at once, and a sheet between clips. */
export function useGoalMoment(isPagerInFront: boolean): GoalMoment {
  const today = useToday();
  const isLearned = useIsTodayLearned();
  const celebratedOn = useLearner((state) => state.preferences.goalCelebratedOn);
  const setPreferences = useLearner((state) => state.setPreferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wasLearned = useRef(isLearned);

  useEffect(() => {
    if (isLearned && !wasLearned.current && isPagerInFront) {
      haptics.metGoal();
      AccessibilityInfo.announceForAccessibility('You met today’s goal.');
    }
    wasLearned.current = isLearned;
  }, [isLearned, isPagerInFront]);

  return {
    isSheetOpen,
    offerSheet() {
      if (!isLearned || celebratedOn === today) return;
      setPreferences({ goalCelebratedOn: today });
      setIsSheetOpen(true);
    },
    closeSheet: () => setIsSheetOpen(false),
  };
}
