import type { ReactNode } from 'react';
import { Feed } from '@/components/domain/feed/Feed';
import { PagerHeader } from '@/components/domain/feed/PagerHeader';
import { Stage } from '@/components/domain/feed/Stage';
import type { ScreenProps } from '@/navigation/routes';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { topic } = route.params;
  return (
    <Stage header={<PagerHeader title={topic} />}>
      <Feed scope={{ mode: 'topic', topic }} />
    </Stage>
  );
}
