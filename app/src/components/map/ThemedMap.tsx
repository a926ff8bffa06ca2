import { type ReactElement, useMemo } from 'react';

import { useServices } from '../../services/appServices';
import type { MapViewProps } from '../../services/map/mapView';
import { getMapTheme } from '../../theme/mapTheme';
import { useAppTheme } from '../../theme/useAppTheme';

type ThemedMapProps = Omit<MapViewProps, 'theme'>;

/** The entry point's map view, in the current appearance. */
export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { MapView } = useServices();
  const appTheme = useAppTheme();
  const theme = useMemo(() => getMapTheme(appTheme), [appTheme]);
  return <MapView {...props} theme={theme} />;
}
