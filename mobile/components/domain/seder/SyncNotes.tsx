import { wholeMinutes } from '@keva/core';
import IconCalendarExclamation from '@tabler/icons-react-native/IconCalendarExclamation';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLearner } from '@/lib/account';
import { countOf } from '@/lib/format';
import { nameDate } from '@/lib/seder/calendar';

export function WrongDateNotice(): ReactNode {
  const synced = useLearner((state) => state.synced);
  if (!synced || synced.dateSent === synced.dateUsed) return null;

  return (
    <Notice
      icon={IconCalendarExclamation}
      lead="Please check your phone’s date."
      text={`Keva is counting today as ${nameDate(synced.dateUsed, 'full')}.`}
    />
  );
}

export function WaitingMinutes(): ReactNode {
  const outbox = useLearner((state) => state.outbox);
  const waitingSec = outbox.reduce(
    (sum, { change }) => sum + (change.type === 'watch' ? change.event.watchedSec : 0),
    0,
  );
  if (waitingSec === 0) return null;

  const minutes = wholeMinutes(waitingSec);
  return (
    <Text variant="small" color="muted" centered>
      {`${minutes > 0 ? countOf(minutes, 'minute') : 'Under a minute'} counted here, waiting to sync`}
    </Text>
  );
}
