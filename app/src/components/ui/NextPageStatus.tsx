import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../format/errorMessages';
import type { PagedResource } from '../../hooks/query/resource';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { Notice } from './Notice';

interface NextPageStatusProps {
  resource: PagedResource<unknown>;
}

/** The end of a paged list while its next page loads or has failed. */
export function NextPageStatus({ resource }: NextPageStatusProps): ReactElement | null {
  const { colors } = useAppTheme();

  if (resource.isFetchingNextPage) {
    return (
      <ActivityIndicator accessibilityLabel="Loading more" color={colors.primary} style={styles.status} />
    );
  }
  if (resource.hasNextPage && resource.error) {
    return (
      <Notice
        variant="error"
        message={getErrorMessage(resource.error)}
        action={{ label: 'Retry', onPress: resource.fetchNextPage }}
        style={styles.status}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  status: { marginVertical: SPACING.lg },
});
