import type { Recap } from '@keva/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countOf, nounFor } from '@/lib/format';
import { nameWeek } from '@/lib/seder/calendar';
import { CardText, sizeToFit } from './CardFrame';

export function RecapWords({ recap }: { recap: Recap }): ReactNode {
  const totals = `${countOf(recap.daysLearned, 'day')} learned · ${countOf(recap.clipsCompleted, 'clip')} finished`;
  const teachers = `With ${recap.topRabbis.map(({ name }) => name).join(', ')}`;

  return (
    <>
      <View>
        <CardText variant="title" size={7.5} ink="ink" text="My week in Torah" />
        <CardText variant="small" size={3.7} ink="softInk" text={nameWeek(recap.weekStart)} />
      </View>
      <View>
        <CardText variant="giant" size={22} ink="accent" text={`${recap.minutes}`} />
        <CardText
          variant="strong"
          size={5}
          ink="ink"
          text={`${nounFor(recap.minutes, 'minute')} of Torah`}
        />
      </View>
      <CardText variant="label" size={4.2} ink="ink" text={totals} />
      {recap.topRabbis.length > 0 && (
        <CardText
          variant="small"
          size={sizeToFit(teachers, 16, 3.7)}
          ink="softInk"
          text={teachers}
        />
      )}
    </>
  );
}
