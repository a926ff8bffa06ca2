import type { ReactElement } from 'react';

import { Notice } from './ui/Notice';

/** Marks content with `hidden=true`, which only its author and moderators can read. */
export function RemovedBanner(): ReactElement {
  return (
    <Notice
      variant="error"
      icon="eye-off-outline"
      title="Removed by a moderator"
      message="Other divers can’t see this, and it can’t be changed."
    />
  );
}
