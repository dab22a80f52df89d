import { useLearner } from '@/lib/account';

export function useCaptionsChoice(): { areCaptionsOn: boolean; toggleCaptions(): void } {
  const areCaptionsOn = useLearner((state) => state.preferences.captionsOn ?? false);
  const setPreferences = useLearner((state) => state.setPreferences);
  return { areCaptionsOn, toggleCaptions: () => setPreferences({ captionsOn: !areCaptionsOn }) };
}
