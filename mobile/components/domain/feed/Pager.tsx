import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent, type ViewToken } from 'react-native';
import { GoalMetSheet } from '@/components/domain/goal/GoalMetSheet';
import { useGoalMoment } from '@/components/domain/goal/useGoalMoment';
import { useIsInFront } from '@/lib/hooks/useIsInFront';
import { useIsScreenReaderOn } from '@/lib/hooks/useIsScreenReaderOn';
import { useBorrowedDeck } from '@/lib/playback/Deck';
import { usePlayerState } from '@/lib/playback/usePlayerState';
import type { PagerClip } from '@/lib/playback/useShowing';
import { ClipPage } from './ClipPage';
import { ReaderControls } from './ReaderControls';

const CLIPS_LEFT_WHEN_MORE_ARE_FETCHED = 3;
// A page of a fractional height never reaches 100%.
const VIEWABILITY = { itemVisiblePercentThreshold: 60 };

interface Props {
  clips: PagerClip[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
  onRunningLow?: () => void;
}

/** The one full-screen pager, behind every feed and every list that plays. */
export function Pager({ clips, initialIndex = 0, onIndexChange, onRunningLow }: Props): ReactNode {
  const list = useRef<FlatList<PagerClip>>(null);
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const isInFront = useIsInFront();
  const isScreenReaderOn = useIsScreenReaderOn();
  const deck = useBorrowedDeck();
  const goalMoment = useGoalMoment(isInFront);
  const hasEnded = usePlayerState(deck?.playerFor(index, index), ({ phase }) => phase === 'ended');

  const shownIndex = useRef(index);
  const reportBreak = useEffectEvent(() => {
    onIndexChange?.(index);
    if (hasEnded || index !== shownIndex.current) goalMoment.offerSheet();
    shownIndex.current = index;
  });
  useEffect(() => reportBreak(), [index, hasEnded]);

  const clipsLeft = clips.length - 1 - index;
  useEffect(() => {
    if (clipsLeft <= CLIPS_LEFT_WHEN_MORE_ARE_FETCHED) onRunningLow?.();
  }, [clipsLeft, onRunningLow]);

  const followViewable = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setIndex((current) => viewableItems[0]?.index ?? current);
  }, []);

  function goTo(wanted: number): void {
    list.current?.scrollToIndex({ index: wanted, animated: false });
  }

  // The pages change height when a screen reader's controls come or go.
  const keepPlace = useEffectEvent(() => goTo(index));
  useEffect(() => keepPlace(), [height]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <>
      <View testID="pager-frame" style={styles.pager} onLayout={measure}>
        {height > 0 && (
          <FlatList
            ref={list}
            testID="pager"
            data={clips}
            // A feed that repeats holds the same clip in several places.
            keyExtractor={(clip, place) => `${place} ${clip.id}`}
            renderItem={({ item, index: pageIndex }) => (
              <ClipPage
                clip={item}
                isLast={pageIndex === clips.length - 1}
                height={height}
                player={deck?.playerFor(pageIndex, index)}
                isCurrent={pageIndex === index}
                canPlay={isInFront && !goalMoment.isSheetOpen}
              />
            )}
            getItemLayout={(_, place) => ({ index: place, length: height, offset: height * place })}
            initialScrollIndex={initialIndex}
            onViewableItemsChanged={followViewable}
            viewabilityConfig={VIEWABILITY}
            pagingEnabled
            scrollsToTop={false}
            scrollEventThrottle={16}
            showsVerticalScrollIndicator={false}
            initialNumToRender={2}
            windowSize={5}
            // Android would otherwise take the next page's surface away, and its first frame with it.
            removeClippedSubviews={false}
          />
        )}
      </View>
      {isScreenReaderOn && <ReaderControls index={index} count={clips.length} onGoTo={goTo} />}
      {goalMoment.isSheetOpen && <GoalMetSheet onClose={goalMoment.closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
