import { zodResolver } from '@hookform/resolvers/zod';
import {
  REMOVAL_CONFIRMATION,
  removalFormSchema,
  type RemovalFormValues,
} from '@reefcall/core/accountData/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/form/FormTextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { useRemoveAccount } from '../../hooks/useAccountData';
import { useFeedback } from '../../hooks/useFeedback';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { RemovalConsequences } from './RemovalConsequences';

export function RemoveAccountScreen({ navigation }: StackScreenProps<'RemoveAccount'>): ReactElement {
  const { showSuccess } = useFeedback();
  const { mutateAsync: removeAccount } = useRemoveAccount();
  const form = useForm<RemovalFormValues>({
    resolver: zodResolver(removalFormSchema),
    defaultValues: { confirmation: '', password: '' },
  });

  async function submitRemoval(values: RemovalFormValues): Promise<void> {
    await removeAccount(values);
    showSuccess('Your account has been removed');
    navigation.popToTop();
  }

  return (
    <FormScreen
      title="Remove Account"
      form={form}
      onSubmit={submitRemoval}
      submitLabel="Remove my account"
      submitVariant="danger"
      hasUnsavedChanges={false}
    >
      <Notice
        variant="error"
        message="This is immediate and cannot be undone."
        action={{ label: 'Export first', onPress: () => navigation.navigate('ExportData') }}
      />
      <RemovalConsequences />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${REMOVAL_CONFIRMATION}`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="password" label="Password" type="password" />
    </FormScreen>
  );
}
