import type { ReportCase } from '@reefcall/core/moderation/report';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { useSession } from '../../hooks/useSession';
import { SPACING } from '../../theme/spacing';
import { useCaseActions } from './useCaseActions';

interface CaseButtonsProps {
  reportCase: ReportCase;
}

export function CaseButtons({ reportCase }: CaseButtonsProps): ReactElement {
  const { userId } = useSession();
  const { resolveCase, undoResolution, isPending } = useCaseActions(reportCase);
  const canSuspend = reportCase.authorId !== null && reportCase.authorId !== userId;
  const buttonProps = { size: 'small', grow: true, requiresConnection: true, disabled: isPending } as const;

  return (
    <View style={styles.row}>
      {reportCase.status === 'open' ? (
        <>
          <Button {...buttonProps} label="Dismiss" variant="outline" onPress={() => resolveCase('dismiss')} />
          <Button {...buttonProps} label="Remove" onPress={() => resolveCase('remove')} />
          {canSuspend && (
            <Button
              {...buttonProps}
              label="Suspend"
              variant="danger"
              onPress={() => resolveCase('suspend')}
            />
          )}
        </>
      ) : (
        <Button {...buttonProps} label="Undo" icon="undo" variant="outline" onPress={undoResolution} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
