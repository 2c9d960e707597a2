import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Spacing } from '@/constants/theme';

type FieldProps<Values extends FieldValues, Output> = Omit<FormTextFieldProps<Values, Output>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      icon="mail"
      inputMode="email"
      label="Email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNew ? '8 characters or more' : undefined}
      icon="lock"
      label="Password"
      secureTextEntry={!isRevealed}
      trailing={
        <View style={styles.revealButton}>
          <IconButton
            color="muted"
            icon={isRevealed ? 'eyeOff' : 'eye'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            variant="plain"
          />
        </View>
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return (
    <FormTextField
      autoComplete="one-time-code"
      icon="key"
      inputMode="numeric"
      label="Code"
      placeholder="8 digits"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -Spacing.sm },
});
