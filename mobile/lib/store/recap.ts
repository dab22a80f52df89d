import { recapWeekStart, type Recap } from '@keva/core';
import { useLearner } from '@/lib/account';
import { useToday } from './progress';

/** The recap of the last completed week. An older one, left over from before a sync, is not it. */
export function useRecap(): Recap | null {
  const recap = useLearner((state) => state.data.recap);
  const today = useToday();
  return recap?.weekStart === recapWeekStart(today) ? recap : null;
}
