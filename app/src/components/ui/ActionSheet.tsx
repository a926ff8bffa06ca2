import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  /** Also called before the chosen action's `onPress`. */
  onDismiss: () => void;
  title?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  visible,
  onDismiss,
  title = 'Options',
  actions,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet visible={visible} onDismiss={onDismiss} title={title}>
      <RowGroup variant="plain">
        {actions.map(({ label, icon, onPress, description, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            accessibilityLabel={label}
            accessibilityHint={description}
            icon={icon}
            iconColor={isDestructive ? 'error' : 'primary'}
            titleColor={isDestructive ? 'error' : 'onSurface'}
            trailing={null}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
