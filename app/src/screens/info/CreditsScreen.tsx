import type { ReactElement } from 'react';

import { FieldGroup } from '../../components/form/FieldGroup';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import { CREDIT_GROUPS } from './credits';

export function CreditsScreen(): ReactElement {
  const openWebLink = useOpenWebLink();

  return (
    <StackScreen title="Data credits">
      <ScreenScroll>
        {CREDIT_GROUPS.map(({ topic, note, sources }) => (
          <FieldGroup key={topic} label={topic} hint={note}>
            <RowGroup>
              {sources.map(({ name, description, url }) => (
                <ListRow
                  key={name}
                  accessibilityRole="link"
                  title={name}
                  subtitle={description}
                  numberOfLines={0}
                  trailing={<Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
                  onPress={() => openWebLink(url)}
                />
              ))}
            </RowGroup>
          </FieldGroup>
        ))}
      </ScreenScroll>
    </StackScreen>
  );
}
