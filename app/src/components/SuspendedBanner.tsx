import type { ReactElement } from 'react';

import { useContactSupport } from '../hooks/useContactSupport';
import { Notice } from './ui/Notice';

export function SuspendedBanner(): ReactElement {
  const contactSupport = useContactSupport();
  return (
    <Notice
      variant="error"
      icon="account-lock-outline"
      title="Your account is suspended"
      message="You can browse, but you can’t post or join."
      action={{ label: 'Appeal', onPress: contactSupport }}
    />
  );
}
