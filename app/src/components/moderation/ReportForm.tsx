import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { ReportFormValues } from '@reefcall/core/moderation/contracts';
import { REPORT_REASONS, type ReportReason } from '@reefcall/core/moderation/report';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { REASON_LABELS } from '../../format/moderationLabels';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { FieldGroup } from '../form/FieldGroup';
import { FormTextField } from '../form/FormTextField';
import { SubmissionNotice } from '../form/SubmissionNotice';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import type { IconName } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';

interface ReportFormProps {
  form: UseFormReturn<ReportFormValues>;
  onSubmit: (values: ReportFormValues) => Promise<void>;
}

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'bullhorn-outline',
  unsafe: 'alert-outline',
  harassment: 'account-alert-outline',
  false_info: 'text-box-remove-outline',
  other: 'dots-horizontal-circle-outline',
};

export function ReportForm({ form, onSubmit }: ReportFormProps): ReactElement {
  const submission = useFormSubmission(form, onSubmit);
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <>
      <FieldGroup label="Reason" error={fieldState.error?.message}>
        <RowGroup variant="plain">
          {REPORT_REASONS.map((reason) => (
            <CheckRow
              key={reason}
              type="radio"
              title={REASON_LABELS[reason]}
              icon={REASON_ICONS[reason]}
              checked={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
      </FieldGroup>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        type="multiline"
        maxLength={TEXT_LIMITS.reportDetails.max}
        hint="If someone is in danger, call the emergency services."
      />
      <SubmissionNotice submission={submission} />
      <Button
        label="Send report"
        loading={submission.isSubmitting}
        disabled={submission.isOffline}
        onPress={submission.submitForm}
      />
    </>
  );
}
