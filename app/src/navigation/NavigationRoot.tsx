import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { BackgroundTasks } from '../BackgroundTasks';
import { ReportSheetProvider } from '../components/moderation/ReportSheetProvider';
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
        <BottomSheetModalProvider>
          <ReportSheetProvider>
            <StackNavigator />
          </ReportSheetProvider>
          <BackgroundTasks />
        </BottomSheetModalProvider>
      </WriteGateProvider>
    </NavigationContainer>
  );
}
