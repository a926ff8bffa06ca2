import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ERROR_MESSAGES } from '../../format/errorMessages';
import { EmptyState } from './EmptyState';

interface UnavailableStateProps {
  compact: boolean;
}

/** Replaces a document that is missing, hidden or by a blocked user. */
export function UnavailableState({ compact }: UnavailableStateProps): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="waves"
      accent="neutral"
      title={ERROR_MESSAGES.not_found}
      message="It may have ended or been removed."
      action={compact ? undefined : { label: 'Go back', onPress: () => navigation.goBack() }}
      compact={compact}
    />
  );
}
