import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNumber } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../styles';
import { countCharacters } from '../../utils/text';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'accessibilityLabel' | 'style' | 'value' | 'maxLength' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Shows a character count. Longer text is kept, and the form's schema rejects it. */
  maxCharacters?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  maxCharacters,
  trailing,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(value ?? '');
  const characterCount = countCharacters(text);
  const helperText = error?.message ?? hint;

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <Text
            variant="caption"
            color={characterCount > maxCharacters ? 'error' : 'textSecondary'}
            style={styles.count}
          >
            {`${formatNumber(characterCount)}/${formatNumber(maxCharacters)}`}
          </Text>
        )}
      </View>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <Input
          // The field grows, so iOS scrolls the form, not the field, to keep the caret in view.
          scrollEnabled={false}
          {...inputProps}
          ref={ref}
          accessibilityLabel={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {helperText ? (
        <Text
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          accessibilityRole={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {helperText}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  count: { writingDirection: 'ltr' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
  invalid: { borderColor: colors.error },
  input: { minHeight: 50, paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
