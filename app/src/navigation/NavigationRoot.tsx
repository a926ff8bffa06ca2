import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { BackgroundTasks } from '../BackgroundTasks';
import { ReportSheetProvider } from '../components/moderation/ReportSheetProvider';
import { SheetProvider } from '../components/ui/SheetProvider';
import { WriteGateProvider } from '../session/WriteGateProvider';
import { getNavigationTheme } from '../theme/navigationTheme';
import { useAppTheme } from '../theme/useAppTheme';
import { LINKING } from './linking';
import { StackNavigator } from './StackNavigator';

/** The navigator, inside the providers that need navigation. */
export function NavigationRoot(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING}>
      <WriteGateProvider>
        <SheetProvider>
          <ReportSheetProvider>
            <StackNavigator />
          </ReportSheetProvider>
          <BackgroundTasks />
        </SheetProvider>
      </WriteGateProvider>
    </NavigationContainer>
  );
}
