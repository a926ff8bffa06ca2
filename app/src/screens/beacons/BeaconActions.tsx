import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';

import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { useOpenDropBeacon } from '../../hooks/useOpenDropBeacon';
import { useSession } from '../../hooks/useSession';
import { CancelBeaconButton } from './CancelBeaconButton';
import { ReplyButton } from './ReplyButton';

interface BeaconActionsProps {
  beacon: Beacon;
  isActive: boolean;
}

export function BeaconActions({ beacon, isActive }: BeaconActionsProps): ReactElement {
  const { userId } = useSession();
  const openDropBeacon = useOpenDropBeacon();
  const isAuthor = beacon.userId === userId;

  return (
    <BottomActionBar>
      {isActive && isAuthor && <CancelBeaconButton beacon={beacon} />}
      {isActive && !isAuthor && <ReplyButton beacon={beacon} />}
      {!isActive && (
        <Button
          requiresConnection
          grow
          variant="outline"
          icon="access-point"
          label="Drop a new Beacon"
          onPress={() => openDropBeacon(beacon.siteId ?? undefined)}
        />
      )}
    </BottomActionBar>
  );
}
