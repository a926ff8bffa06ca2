import { useNavigation } from '@react-navigation/native';
import type { AuthFormValues } from '@reefcall/core/users/userSchemas';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '../../components/form/FieldMessage';
import { CheckRow } from '../../components/ui/CheckRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';

interface GuidelinesFieldProps {
  control: Control<AuthFormValues>;
}

export function GuidelinesField({ control }: GuidelinesFieldProps): ReactElement {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'hasAcceptedGuidelines' });

  return (
    <View>
      <RowGroup>
        <ListRow
          title="Community guidelines"
          titleColor="primary"
          onPress={() => navigation.navigate('Guidelines')}
        />
        <CheckRow
          title="I accept the guidelines"
          checked={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
