import { fonts } from '@/lib/fonts';
import { BUTTON_HEIGHT, radius, space, themedStyles } from '@/lib/theme';

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandInk },
  wrong: { borderColor: colors.danger },
  input: {
    paddingHorizontal: space.lg,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
