import type { ReactElement } from 'react';

import { getErrorMessage } from '../../format/errorMessages';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

interface SubmissionNoticeProps {
  submission: Pick<FormSubmission, 'isOffline' | 'error' | 'hasFieldErrors'>;
}

/** Shows, beside the submit button, why a form was not saved or cannot be saved. */
export function SubmissionNotice({ submission }: SubmissionNoticeProps): ReactElement | null {
  if (submission.isOffline) {
    return (
      <AppText variant="secondary" align="center">
        You’re offline. Reconnect to continue.
      </AppText>
    );
  }
  if (submission.error) return <Notice variant="error" message={getErrorMessage(submission.error)} />;
  if (submission.hasFieldErrors) {
    return (
      <AppText variant="secondary" color="error" align="center" aria-live="polite">
        Check the highlighted fields.
      </AppText>
    );
  }
  return null;
}
