import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { SubmissionNotice } from '../form/SubmissionNotice';
import { BottomActionBar } from './BottomActionBar';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { StackScreen } from './StackScreen';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves `values` and then navigates. The screen shows a rejection and keeps the values. */
  onSubmit: (values: Output) => Promise<void>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
  /** Whether leaving asks for confirmation. Defaults to the form's `isDirty`. */
  hasUnsavedChanges?: boolean;
  /** Content above the submit button, such as upload progress. */
  status?: ReactNode;
  children: ReactNode;
}

/** The space below the caret that the keyboard leaves visible: the rest of the field, and its error. */
const CARET_CLEARANCE = 56;

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  submitIcon,
  isSubmitDisabled = false,
  hasUnsavedChanges,
  status,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const insets = useSafeAreaInsets();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, onSubmit);
  const [footerHeight, setFooterHeight] = useState(0);
  useUnsavedChangesGuard(hasUnsavedChanges ?? isDirty, submission.isSubmitting);

  const footer = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <BottomActionBar
        header={
          <>
            {status}
            <SubmissionNotice submission={submission} />
          </>
        }
      >
        <Button
          grow
          label={submitLabel}
          variant={submitVariant}
          icon={submitIcon}
          loading={submission.isSubmitting}
          disabled={isSubmitDisabled || submission.isOffline}
          onPress={submission.submitForm}
        />
      </BottomActionBar>
    </KeyboardStickyView>
  );

  return (
    <StackScreen title={title} backType="close" isBackDisabled={submission.isSubmitting} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
