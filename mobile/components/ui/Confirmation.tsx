import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { space, themedStyles } from '@/lib/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Goes between the message and the buttons. */
  children?: ReactNode;
}

/** The one dialog, for what cannot be undone. It is open for as long as it is rendered. */
export function Confirmation(props: Props): ReactNode {
  const { title, message, confirmLabel, busy, onConfirm, onCancel, children } = props;
  const styles = useStyles();

  function dismiss(): void {
    if (!busy) onCancel();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismiss}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.middle}>
        <Card
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={styles.dialog}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="note" color="muted">
            {message}
          </Text>
          {children}
          <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button kind="secondary" label="Cancel" disabled={busy} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.smoke },
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  dialog: { gap: space.md, padding: space.xl },
}));
