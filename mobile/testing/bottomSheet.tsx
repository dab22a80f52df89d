// Stands in for @gorhom/bottom-sheet. Unlike the library's own mock, it draws above the screens.
import { Portal, PortalProvider } from '@gorhom/portal';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetModal({ children }) {
  return <Portal>{children}</Portal>;
}
