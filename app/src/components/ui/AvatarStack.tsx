import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/radius';
import { useAppTheme } from '../../theme/useAppTheme';

interface AvatarStackProps {
  /** Avatars of `STACKED_AVATAR_SIZE`. */
  children: ReactNode;
}

export const STACKED_AVATAR_SIZE = 26;
const OVERLAP = 9;

export function AvatarStack({ children }: AvatarStackProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.stack}>
      {Children.map(children, (avatar) => (
        <View style={[styles.ring, { borderColor: colors.surface }]}>{avatar}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, borderWidth: 2, borderRadius: RADIUS.pill },
});
