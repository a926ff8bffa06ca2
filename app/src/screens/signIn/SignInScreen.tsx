import { zodResolver } from '@hookform/resolvers/zod';
import { authFormSchema, type AuthFormValues, type AuthMode } from '@reefcall/core/users/userSchemas';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { useGateStepScreen } from '../../hooks/useGateStepScreen';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { AuthForm } from './AuthForm';

const EMPTY_FIELDS = { displayName: '', email: '', password: '', hasAcceptedGuidelines: false };

function getHeading(mode: AuthMode, reason: string | undefined): string {
  if (mode === 'resetPassword') return 'Reset your password';
  if (mode === 'createAccount') return 'Create your account';
  return reason ? `Sign in to ${reason}` : 'Welcome back';
}

export function SignInScreen({ route }: StackScreenProps<'SignIn'>): ReactElement {
  const { userId, account } = useSession();
  const form = useForm<AuthFormValues>({
    resolver: zodResolver(authFormSchema),
    defaultValues: { ...EMPTY_FIELDS, mode: route.params?.mode ?? 'signIn' },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  useGateStepScreen(Boolean(account));

  const heading = getHeading(mode, route.params?.reason);
  const hero = (
    <View style={styles.hero}>
      <AppText variant="label" style={styles.brand}>
        Reefcall
      </AppText>
      <AppText variant="hero" role="heading">
        {heading}
      </AppText>
    </View>
  );

  return (
    <HeroScreen coverId="reefcall" backType="close" title={heading} hero={hero}>
      <AuthForm form={form} mode={mode} isAwaitingAccount={userId !== null} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 164, maxWidth: 290, justifyContent: 'flex-end', gap: 6 },
  brand: { fontSize: 13, lineHeight: 16 },
});
