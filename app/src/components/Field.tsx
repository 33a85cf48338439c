import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours, corners, fonts, space } from '../styles/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

export function Labelled({ label, hint, error, grow, children }: LabelledProps & { children: ReactNode }) {
  return (
    <Column gap="xs" grow={grow} style={grow && styles.top}>
      <Text preset="label" colour="body">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" preset="small" colour="red">
          {error}
        </Text>
      ) : (
        hint && (
          <Text preset="caption" colour="quiet">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** Not Paper's input, whose label is not tied to it for screen readers. */
export function TextBox({ style, ...input }: TextInputProps) {
  return <TextInput placeholderTextColor={colours.quiet} style={[styles.box, style]} {...input} />;
}

type FieldProps = LabelledProps & TextInputProps & { beside?: ReactNode };

export function Field({ label, hint, error, grow, beside, ...input }: FieldProps) {
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <Row>
        <TextBox aria-label={label} style={[styles.inRow, Boolean(error) && styles.wrong]} {...input} />
        {beside}
      </Row>
    </Labelled>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  top: { alignSelf: 'flex-start' },
  box: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.white,
    color: colours.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineColor: colours.mintText,
  },
  inRow: { flex: 1, minWidth: 0 },
  wrong: { borderWidth: 2, borderColor: colours.red, outlineColor: colours.red },
});
