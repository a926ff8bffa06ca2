import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { VISIBILITY_WINDOW_DAYS } from '@reefcall/core/conditions/visibility';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { REVIEW_SCORES } from '@reefcall/core/reviews/rating';
import type { Review } from '@reefcall/core/reviews/review';
import {
  createReviewFormSchema,
  createReviewFormValues,
  type ReviewContent,
} from '@reefcall/core/reviews/reviewForm';
import { getDiveDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS } from '@reefcall/core/time/durations';
import { LENGTH_UNITS } from '@reefcall/core/units/units';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { FormStarsField } from '../../components/form/FormStarsField';
import { FormTextField } from '../../components/form/FormTextField';
import { getDifficultyLabel } from '../../components/reviews/difficultyLabels';
import { AppText } from '../../components/ui/AppText';
import { FormScreen } from '../../components/ui/FormScreen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveReview } from '../../hooks/useReviews';

/** Who reviews which site. */
export type ReviewSubject = Pick<Review, 'userId' | 'siteId' | 'siteName' | 'lat' | 'lng'>;

interface ReviewFormProps {
  subject: ReviewSubject;
  initialReview: Review | null;
}

const DIFFICULTY_OPTIONS = REVIEW_SCORES.map((score) => ({
  value: score,
  label: String(score),
  accessibilityLabel: `${score}, ${getDifficultyLabel(score)}`,
}));

export function ReviewForm({ subject, initialReview }: ReviewFormProps): ReactElement {
  const navigation = useNavigation();
  const { deviceTimeZone, units } = useFormatters();
  const { showSuccess } = useFeedback();
  const { mutateAsync: saveReview } = useSaveReview();
  // `initialReview` is live, so it changes as soon as a new review is being saved.
  const [isNew] = useState(initialReview === null);
  const today = getDiveDate(useCurrentTime(), deviceTimeZone);
  const form = useForm({
    resolver: zodResolver(createReviewFormSchema(units, today)),
    defaultValues: createReviewFormValues(initialReview, units, today),
  });
  const { control } = form;
  const difficulty = useWatch({ control, name: 'difficulty' });

  async function submitReview(content: ReviewContent): Promise<void> {
    await saveReview({ ...subject, ...content });
    showSuccess(isNew ? 'Review posted' : 'Review updated');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={isNew ? 'Write a review' : 'Edit your review'}
      form={form}
      onSubmit={submitReview}
      submitLabel={isNew ? 'Post review' : 'Save changes'}
    >
      <AppText variant="heading">How was {subject.siteName}?</AppText>
      <FormStarsField control={control} name="rating" label="Rating" />
      <FormSegmentedField
        control={control}
        name="difficulty"
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        hint={difficulty === null ? '1 is very easy and 5 is very hard' : getDifficultyLabel(difficulty)}
      />
      <FormDateTimeField
        control={control}
        name="diveDate"
        label="Dive date"
        mode="date"
        timeZone="UTC"
        max={today + DAY_MS - 1}
      />
      <FormTextField
        control={control}
        name="visibility"
        label="Visibility seen"
        type="decimal"
        unit={LENGTH_UNITS[units]}
        hint={`Optional. It counts towards the site’s ${VISIBILITY_WINDOW_DAYS}-day average.`}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your review"
        type="multiline"
        placeholder="Conditions, wildlife, tips for the next diver…"
        maxLength={TEXT_LIMITS.reviewText.max}
        hint={`At least ${TEXT_LIMITS.reviewText.min} characters`}
      />
    </FormScreen>
  );
}
