import { REVIEW_SCORES } from '@reefcall/core/reviews/rating';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format/text';
import { SPACING } from '../../theme/spacing';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldGroup } from './FieldGroup';
import type { FieldProps } from './fieldProps';

/** A rating whose form value is a number from 1 to 5, or null. */
export function FormStarsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const rating: number = field.value ?? 0;

  return (
    <FieldGroup label={label} error={fieldState.error?.message} hint={hint}>
      <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.stars}>
        {REVIEW_SCORES.map((starCount) => (
          <Touchable
            key={starCount}
            accessibilityRole="radio"
            accessibilityLabel={formatCount(starCount, 'star')}
            aria-checked={starCount === rating}
            onPress={() => field.onChange(starCount)}
            style={styles.star}
          >
            {starCount <= rating ? (
              <Icon name="star" size={40} color="warning" />
            ) : (
              <Icon name="star-outline" size={40} color={fieldState.invalid ? 'error' : 'outline'} />
            )}
          </Touchable>
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', margin: -SPACING.xs },
  star: { padding: SPACING.xs },
});
