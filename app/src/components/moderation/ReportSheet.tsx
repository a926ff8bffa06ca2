import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReportContract,
  reportFormSchema,
  type ReportFormValues,
} from '@reefcall/core/moderation/contracts';
import { TARGET_TYPE_NOUNS, type ReportTarget } from '@reefcall/core/moderation/report';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useCallable } from '../../hooks/query/useCallable';
import { useBlockActions } from '../../hooks/useBlockActions';
import { useDisplayName } from '../../hooks/useProfiles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ReportForm } from './ReportForm';

export interface ReportableContent extends ReportTarget {
  authorId: string | null;
}

interface ReportSheetProps {
  content: ReportableContent;
}

export function ReportSheet({ content: { authorId, targetType, targetId } }: ReportSheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const form = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const { mutateAsync: createReport, isSuccess: isSent } = useCallable(createReportContract, ['reportCases']);
  const { blockUser } = useBlockActions();
  const authorName = useDisplayName(authorId);

  function closeSheet(): void {
    setIsVisible(false);
  }

  function blockAuthor(userId: string): void {
    closeSheet();
    blockUser(userId, authorName);
  }

  return (
    <Sheet
      visible={isVisible}
      onDismiss={closeSheet}
      title={isSent ? 'Report sent' : `Report ${TARGET_TYPE_NOUNS[targetType]}`}
      hasUnsavedChanges={form.formState.dirtyFields.details === true && !isSent}
    >
      {isSent ? (
        <>
          <AppText color="onSurfaceVariant">
            Thank you. A moderator will review it, and the author won’t learn who reported it.
          </AppText>
          {authorId !== null && (
            <Button
              label="Block this diver"
              icon="cancel"
              variant="outline"
              onPress={() => blockAuthor(authorId)}
            />
          )}
          <Button label="Done" onPress={closeSheet} />
        </>
      ) : (
        <ReportForm form={form} onSubmit={(values) => createReport({ targetType, targetId, ...values })} />
      )}
    </Sheet>
  );
}
