import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';

/**
 * Returns a function that opens a group's chat or detail screen. The two link to each other, so it goes back
 * when the target is the previous screen, and the stack does not grow.
 */
export function useOpenGroupScreen(screenName: 'Chat' | 'GroupDetail', groupId: string): () => void {
  const navigation = useNavigation();
  return () => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === screenName && isEqual(previousRoute.params, { groupId })) navigation.goBack();
    else navigation.navigate(screenName, { groupId });
  };
}
