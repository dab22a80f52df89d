import type { ReactNode } from 'react';
import { Pill, type PillProps } from './Pill';
import { Touchable, type TouchableProps } from './Touchable';

/** A pill inside a target that is tall enough for a thumb. */
export function PillButton({ text, tone, icon, ...rest }: PillProps & TouchableProps): ReactNode {
  return (
    <Touchable {...rest}>
      <Pill text={text} tone={tone} icon={icon} />
    </Touchable>
  );
}
