import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space, useColors } from '@/lib/theme';
import { ErrorLine } from './ErrorLine';
import { useFieldStyles } from './fieldStyles';

type Props<Form extends FieldValues> = TextInputProps &
  Pick<UseControllerProps<Form>, 'control' | 'name'> & {
    label: string;
    /** Lets the sheet that holds it rise with the keyboard. */
    inSheet?: boolean;
  };

export function TextField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  const { control, name, label, inSheet, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const look = useFieldStyles();
  const colors = useColors();
  const Input = inSheet ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Input
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.muted}
        style={[look.box, look.input, isFocused && look.focused, fieldState.invalid && look.wrong]}
        {...inputProps}
      />
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
