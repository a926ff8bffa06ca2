import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentToken } from '../../theme/accents';
import type { Accent } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

export const ICON_TILE_SIZE = 46;
const ICON_RATIO = 0.52;
const RADIUS_RATIO = 0.26;

export function IconTile({ icon, accent = 'primary', size = ICON_TILE_SIZE }: IconTileProps): ReactElement {
  const { accents } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };

  return (
    <View style={[styles.tile, shape, { backgroundColor: accents[accent].tint }]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={getAccentToken(accent)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
