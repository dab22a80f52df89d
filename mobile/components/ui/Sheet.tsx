import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FixedMode, radius, space, themedStyles, useMode } from '@/lib/theme';
import { Text } from './Text';

const useOpenSheetCount = create<number>(() => 0);

/** Whether a sheet covers the screen, which a screen reader must then leave alone. */
export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

interface Props {
  title: string;
  /** Shown in place of the plain title. */
  header?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The one bottom sheet. It is open for as long as it is rendered, and as tall as what it holds. */
export function Sheet({ title, header, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const mode = useMode();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const top = useRef<View>(null);

  useEffect(() => {
    sheet.current?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);

  function reportDismissal(): void {
    // A sheet that is no longer rendered also slides away, and must not close the next one.
    if (sheet.current) onClose();
  }

  function takeFocus(index: number): void {
    if (index === 0 && top.current) AccessibilityInfo.sendAccessibilityEvent(top.current, 'focus');
  }

  return (
    <BottomSheetModal
      ref={sheet}
      onChange={takeFocus}
      onDismiss={reportDismissal}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      backgroundStyle={styles.surface}
      handleComponent={Handle}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <FixedMode value={mode}>
            <View ref={top} accessible>
              {header ?? (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
            </View>
            {children}
          </FixedMode>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Close"
    />
  );
}

// The library's own surface and handle are two stops for a screen reader, and neither does anything.
function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return <BottomSheetHandle {...props} accessible={false} />;
}

const useStyles = themedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 40, backgroundColor: colors.line },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
