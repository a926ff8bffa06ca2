import { useNavigation } from '@react-navigation/native';
import type { Position } from '@reefcall/core/geo/position';

/** Returns a function that goes back to the Map tab and centres it on a position. */
export function useShowOnMap(): (position: Position) => void {
  const navigation = useNavigation();

  return ({ lat, lng }) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { focus: { lat, lng } } }, { pop: true });
}
