import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { HeaderBar } from '../../components/ui/HeaderBar';
import { ResourceView } from '../../components/ui/ResourceView';
import { useSighting } from '../../hooks/useSightings';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { PHOTO_BACKGROUND_COLOR } from '../../theme/colors';
import { COVER_THEME } from '../../theme/themes';
import { ZoomablePhoto } from './ZoomablePhoto';

export function SightingPhotoScreen({ navigation, route }: StackScreenProps<'SightingPhoto'>): ReactElement {
  const resource = useSighting(route.params.sightingId);
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={COVER_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        <ResourceView resource={resource}>
          {(sighting) => <ZoomablePhoto sighting={sighting} onDismiss={() => navigation.goBack()} />}
        </ResourceView>
        <View style={styles.header}>
          <HeaderBar backType="close" />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: PHOTO_BACKGROUND_COLOR },
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
