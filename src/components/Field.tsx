import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { View } from 'react-native';
import { defineStyles, radius, space } from '@/styles';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { t } from './strings';
import { Text } from './Text';

interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  secret?: boolean;
  /** Takes all the height left, as an editor does. */
  fill?: boolean;
}

/** A labelled input for text that lives outside a form, such as a draft. */
export function TextField({
  label,
  error,
  hint,
  secret,
  fill,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, fill && styles.fill]}>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        {error ? (
          <Text role="alert" aria-live="polite" ink="closed">
            {error}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.frame,
          secret && styles.centered,
          focused && styles.focused,
          !!error && styles.invalid,
          fill && styles.fill,
        ]}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={secret && !revealed}
          verbatim={secret}
          {...input}
          style={[styles.fill, input.multiline && styles.tall, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            ink="muted"
            label={t(revealed ? 'conceal' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {hint ? (
        <Text variant="caption" ink="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** A `TextField` bound to react-hook-form. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>, Output = Values>({
  control,
  name,
  rules,
  error,
  onChangeText,
  ...rest
}: FieldProps<Values, Name, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: 6 },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  frame: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: palette.line,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  centered: { alignItems: 'center' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.closed },
  tall: { minHeight: 132 },
}));
