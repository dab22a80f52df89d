import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { space, useColors } from '@/lib/theme';
import { useFieldStyles } from './fieldStyles';

interface Props {
  label: string;
  text: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, text, onChange, autoFocus }: Props): ReactNode {
  const look = useFieldStyles();
  const colors = useColors();
  return (
    <View style={[look.box, styles.box]}>
      <IconSearch size={20} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[look.input, styles.input]}
      />
      {text !== '' && (
        <RoundButton bare label="Clear search" icon={IconX} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: space.md },
});
