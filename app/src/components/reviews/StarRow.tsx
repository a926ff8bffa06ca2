import { REVIEW_SCORES } from '@reefcall/core/reviews/rating';
import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';

interface StarRowProps {
  rating: number;
}

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) return 'star';
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function StarRow({ rating }: StarRowProps): ReactElement {
  return (
    <View accessible accessibilityLabel={`${round(rating, 1)} out of 5 stars`} style={styles.row}>
      {REVIEW_SCORES.map((score, index) => (
        <Icon key={score} name={getStarIcon(rating - index)} size={16} color="warning" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
