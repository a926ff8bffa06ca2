import type { ReactElement } from 'react';

import { useOpenLogSighting } from '../../hooks/useOpenLogSighting';
import { RoundIconButton } from '../ui/RoundIconButton';

interface LogSightingButtonProps {
  siteId?: string;
}

export function LogSightingButton({ siteId }: LogSightingButtonProps): ReactElement {
  const openLogSighting = useOpenLogSighting(siteId);
  return <RoundIconButton icon="plus" accessibilityLabel="Log sighting" onPress={openLogSighting} />;
}
