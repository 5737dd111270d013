import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { MOST_TEXT_SCALE, typeSize } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & ComponentProps<typeof TextInput>;

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = useInputBox(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        placeholderTextColor={colors.inkSoft}
        style={[
          box,
          styles.input,
          { color: colors.ink },
          input.multiline && styles.multiline,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeSize.body },
  multiline: { minHeight: 96, paddingTop: 12, textAlignVertical: 'top' },
});
