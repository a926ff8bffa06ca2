import type { StackParamList } from './routeTypes';

// Types `useNavigation()` in every file, as React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
