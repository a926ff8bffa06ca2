import { hasErrorCode } from '@reefcall/core/errors';
import type { AuthFormValues, AuthMode } from '@reefcall/core/users/userSchemas';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { SubmissionNotice } from '../../components/form/SubmissionNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl, type SegmentOption } from '../../components/ui/SegmentedControl';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { AuthFields } from './AuthFields';

interface AuthFormProps {
  form: UseFormReturn<AuthFormValues>;
  mode: AuthMode;
  /** True from sign-in until the account has loaded or has been created. */
  isAwaitingAccount: boolean;
}

const MODE_TABS: SegmentOption<AuthMode>[] = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'createAccount', label: 'Create account' },
];

const SUBMIT_LABELS: Record<AuthMode, string> = {
  signIn: 'Sign in',
  createAccount: 'Create account',
  resetPassword: 'Send reset link',
};

export function AuthForm({ form, mode, isAwaitingAccount }: AuthFormProps): ReactElement {
  const { signIn, createAccount, resetPassword } = useAuthActions();
  const [resetEmail, setResetEmail] = useState<string | null>(null);

  const submission = useFormSubmission(form, async (values) => {
    if (values.mode === 'signIn') return signIn(values);
    if (values.mode === 'createAccount') return createAccount(values);
    await resetPassword(values.email);
    setResetEmail(values.email);
    form.setValue('mode', 'signIn');
  });

  function changeMode(newMode: AuthMode): void {
    form.setValue('mode', newMode);
    form.reset(undefined, { keepValues: true });
    submission.clearError();
    setResetEmail(null);
  }

  return (
    <>
      {mode === 'resetPassword' ? (
        <AppText>Enter your e-mail address and we’ll send you a link to choose a new password.</AppText>
      ) : (
        <SegmentedControl type="tab" options={MODE_TABS} value={mode} onChange={changeMode} />
      )}
      {resetEmail !== null && (
        <Notice
          variant="success"
          icon="email-check-outline"
          message={`If ${resetEmail} has an account, a reset link is on its way.`}
        />
      )}
      <AuthFields
        form={form}
        mode={mode}
        onSubmit={submission.submitForm}
        onForgotPassword={() => changeMode('resetPassword')}
      />
      <SubmissionNotice submission={submission} />
      <Button
        label={SUBMIT_LABELS[mode]}
        loading={submission.isSubmitting || isAwaitingAccount}
        disabled={submission.isOffline}
        onPress={submission.submitForm}
      />
      {hasErrorCode(submission.error, 'invalid_credentials') && (
        <Button variant="outline" label="Create a new account" onPress={() => changeMode('createAccount')} />
      )}
      {mode === 'resetPassword' ? (
        <Button variant="text" label="Back to sign in" onPress={() => changeMode('signIn')} />
      ) : (
        <AppText variant="secondary" align="center">
          {isAwaitingAccount
            ? 'Getting your account ready. If your signal drops, this carries on by itself.'
            : 'You can keep exploring without an account.'}
        </AppText>
      )}
    </>
  );
}
