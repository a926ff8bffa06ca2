import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AVATAR_COLORS, AVATAR_TEXT_COLOR } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { hashText } from './hashText';

interface AvatarProps {
  /** Selects the background colour. */
  id: string;
  name: string;
  uri?: string | null;
  size?: number;
}

const INITIAL_RATIO = 0.38;

export function Avatar({ id, name, uri, size = 44 }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim().toUpperCase();
  const backgroundColor = AVATAR_COLORS[hashText(id) % AVATAR_COLORS.length];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * INITIAL_RATIO }]}>
        {initial}
      </Text>
      {uri ? (
        <Image source={{ uri }} recyclingKey={uri} transition={150} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: AVATAR_TEXT_COLOR, fontWeight: '700' },
});
