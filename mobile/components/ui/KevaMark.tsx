import IconFlameFilled from '@tabler/icons-react-native/IconFlameFilled';
import type { ReactNode } from 'react';
import { useColors } from '@/lib/theme';
import { Ring } from './Ring';

/** A gold flame inside a nearly closed ring. */
export function KevaMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Ring fraction={0.9} size={size} thickness={size / 13} track="glass">
      <IconFlameFilled size={size / 2} color={colors.ring} />
    </Ring>
  );
}
