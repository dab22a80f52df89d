import type { ReactNode } from 'react';
import { GoalPill } from '@/components/domain/goal/GoalPill';
import { BackButton, TopBar } from '@/components/layout/TopBar';

/** Over every pager but the Feed tab's. */
export function PagerHeader({ title }: { title: string }): ReactNode {
  return <TopBar title={title} left={<BackButton bare />} right={<GoalPill />} />;
}
