import { useState, type ReactElement } from 'react';

import type { ReportableContent } from './moderation/ReportSheet';
import { useModerationActions } from './moderation/useModerationActions';
import { ActionSheet, type SheetAction } from './ui/ActionSheet';
import { RoundIconButton } from './ui/RoundIconButton';

interface ContentMenuProps {
  /** Null for content that cannot be reported, such as a seeded site. */
  content: ReportableContent | null;
  /** Listed before Report and Block. */
  actions?: SheetAction[];
  accessibilityLabel?: string;
}

/** The "…" button. It renders nothing when it has no action to offer. */
export function ContentMenu({
  content,
  actions = [],
  accessibilityLabel = 'More options',
}: ContentMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const moderationActions = useModerationActions(content);
  const allActions = [...actions, ...moderationActions];
  if (allActions.length === 0) return null;

  return (
    <>
      <RoundIconButton
        icon="dots-horizontal"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet visible={isOpen} onDismiss={() => setIsOpen(false)} actions={allActions} />
    </>
  );
}
