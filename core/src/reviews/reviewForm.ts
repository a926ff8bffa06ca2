import { z } from 'zod';

import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits';
import { createTextSchema } from '../schemas';
import { getDiveDate } from '../time/calendarDate';
import { createOptionalLengthSchema, formatLengthInput } from '../units/lengthInput';
import type { UnitSystem } from '../units/units';
import { REVIEW_SCORES } from './rating';
import type { Review } from './review';

/** The fields of a review that its author enters. */
export type ReviewContent = Pick<Review, 'rating' | 'difficulty' | 'visibilityM' | 'text' | 'diveDate'>;

export interface ReviewFormValues {
  rating: number | null;
  difficulty: number | null;
  /** Text in the user's units. */
  visibility: string;
  text: string;
  diveDate: number;
}

function createScoreSchema(message: string): z.ZodType<number, number | null> {
  return z.number().nullable().pipe(z.literal(REVIEW_SCORES, message));
}

export function createReviewFormSchema(
  units: UnitSystem,
  latestDiveDate: number,
): z.ZodType<ReviewContent, ReviewFormValues> {
  return z
    .object({
      rating: createScoreSchema('Choose from 1 to 5 stars'),
      difficulty: createScoreSchema('Choose how hard the dive was'),
      visibility: createOptionalLengthSchema({
        quantityName: 'visibility',
        rangeM: NUMBER_LIMITS.visibilityM,
        units,
      }),
      text: createTextSchema(TEXT_LIMITS.reviewText),
      diveDate: z
        .number()
        .transform((time) => getDiveDate(time, 'UTC'))
        .refine((diveDate) => diveDate <= latestDiveDate, 'Choose today or an earlier date'),
    })
    .transform(({ visibility, ...content }) => ({ ...content, visibilityM: visibility }));
}

/** Returns the initial form values: those of `review`, or an empty review dated `defaultDiveDate`. */
export function createReviewFormValues(
  review: ReviewContent | null,
  units: UnitSystem,
  defaultDiveDate: number,
): ReviewFormValues {
  if (review === null)
    return { rating: null, difficulty: null, visibility: '', text: '', diveDate: defaultDiveDate };
  const { rating, difficulty, visibilityM, text, diveDate } = review;
  return { rating, difficulty, visibility: formatLengthInput(visibilityM, units), text, diveDate };
}
