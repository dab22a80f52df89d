import type { Clip } from '@keva/core';
import type { ReactNode } from 'react';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { Fading } from './Fading';
import type { FadingControls } from './useFadingControls';

export function ClipDetails({
  clip,
  controls,
}: {
  clip: Clip;
  controls: FadingControls;
}): ReactNode {
  return (
    <>
      <Text variant="strong" color="white" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {clip.rabbi.name}
      </Text>
      <Fading controls={controls}>
        <Text role="heading" variant="heading" color="white" numberOfLines={2}>
          {clip.title}
        </Text>
      </Fading>
    </>
  );
}
