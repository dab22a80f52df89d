// Each icon is imported by its own path, which keeps the other thousands out of the bundle.
declare module '@tabler/icons-react-native/*' {
  import type { Icon } from '@tabler/icons-react-native';

  const icon: Icon;
  export default icon;
}
