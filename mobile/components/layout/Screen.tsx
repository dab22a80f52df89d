import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space, themedStyles } from '@/lib/theme';

interface Props {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For content that is a list, and so scrolls by itself. Give the list `LIST_PADDING`. */
  holdsList?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export const LIST_PADDING = { flexGrow: 1, padding: space.lg, paddingTop: space.xs };

export function Screen({
  header,
  footer,
  holdsList,
  inTabs,
  refreshControl,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={inTabs ? ['top'] : ['top', 'bottom']} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {holdsList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { ...LIST_PADDING, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
