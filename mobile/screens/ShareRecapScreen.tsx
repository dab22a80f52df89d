import type { ReactNode } from 'react';
import { RecapWords } from '@/components/domain/share/RecapWords';
import { ShareComposer } from '@/components/domain/share/ShareComposer';
import type { ScreenProps } from '@/navigation/routes';

export function ShareRecapScreen({ route }: ScreenProps<'ShareRecap'>): ReactNode {
  return <ShareComposer title="Share my week" words={<RecapWords recap={route.params.recap} />} />;
}
