const DIFFICULTY_LABELS = ['Very easy', 'Easy', 'Moderate', 'Hard', 'Very hard'];

/** Returns the name of a review's `difficulty`, which is from 1 to 5. */
export function getDifficultyLabel(difficulty: number): string | undefined {
  return DIFFICULTY_LABELS[difficulty - 1];
}
