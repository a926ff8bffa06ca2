import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';

interface NoSitesStateProps {
  compact?: boolean;
}

export function NoSitesState({ compact }: NoSitesStateProps): ReactElement {
  const { navigate } = useNavigation();

  return (
    <EmptyState
      compact={compact}
      icon="diving-scuba-flag"
      title="No sites yet"
      message="Add the first one on the map."
      action={{ label: 'Open map', onPress: () => navigate('Tabs', { screen: 'Map' }, { pop: true }) }}
    />
  );
}
