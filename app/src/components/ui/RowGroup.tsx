import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  variant?: 'card' | 'plain';
  children: ReactNode;
}

/** Stacks rows with a divider between each pair. */
export function RowGroup({ variant = 'card', children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

  return variant === 'card' ? <Card style={styles.card}>{rows}</Card> : <View>{rows}</View>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
