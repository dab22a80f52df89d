import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/ui/RoundButton';
import { useLearner } from '@/lib/account';
import { useIsInFront } from '@/lib/hooks/useIsInFront';
import { useRecap } from '@/lib/store/recap';
import { RecapCard } from './RecapCard';

/** Offers a new week's recap once. It stays until it is closed or the learner leaves the screen. */
export function RecapOffer(): ReactNode {
  const weekStart = useRecap()?.weekStart;
  const isInFront = useIsInFront();
  if (!weekStart || !isInFront) return null;
  return <OfferOnce key={weekStart} weekStart={weekStart} />;
}

function OfferOnce({ weekStart }: { weekStart: string }): ReactNode {
  const offeredFor = useLearner((state) => state.preferences.recapOfferedFor);
  const setPreferences = useLearner((state) => state.setPreferences);
  const [isShown, setIsShown] = useState(offeredFor !== weekStart);

  useEffect(() => setPreferences({ recapOfferedFor: weekStart }), [setPreferences, weekStart]);

  if (!isShown) return null;
  return (
    <RecapCard
      aside={<RoundButton bare label="Not now" icon={IconX} onPress={() => setIsShown(false)} />}
    />
  );
}
