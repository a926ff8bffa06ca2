import { TEXT_LIMITS } from '@reefcall/core/limits';
import { MIN_PASSWORD_LENGTH, type AuthFormValues, type AuthMode } from '@reefcall/core/users/userSchemas';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '../../components/form/FormTextField';
import { TextLink } from '../../components/ui/TextLink';
import { GuidelinesField } from './GuidelinesField';

interface AuthFieldsProps {
  form: UseFormReturn<AuthFormValues>;
  mode: AuthMode;
  onSubmit: () => void;
  onForgotPassword: () => void;
}

export function AuthFields({ form, mode, onSubmit, onForgotPassword }: AuthFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const isNewAccount = mode === 'createAccount';
  const hasPassword = mode !== 'resetPassword';

  return (
    <>
      {isNewAccount && (
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          type="name"
          maxLength={TEXT_LIMITS.displayName.max}
          autoComplete="nickname"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        type="email"
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={hasPassword ? () => setFocus('password') : onSubmit}
      />
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          type="password"
          hint={isNewAccount ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          returnKeyType={isNewAccount ? 'done' : 'go'}
          onSubmitEditing={isNewAccount ? undefined : onSubmit}
        />
      )}
      {mode === 'signIn' && (
        <TextLink label="Forgot password?" onPress={onForgotPassword} style={styles.link} />
      )}
      {isNewAccount && <GuidelinesField control={control} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end' },
});
