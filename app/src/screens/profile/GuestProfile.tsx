import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ContourCover } from '../../components/ui/ContourCover';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';

const BENEFITS = [
  {
    icon: 'access-point',
    accent: 'beacon',
    title: 'Find a buddy today',
    subtitle: 'A Beacon tells divers near you',
  },
  {
    icon: 'calendar-blank',
    accent: 'event',
    title: 'Join trips and clubs',
    subtitle: 'One tap, and a reminder the day before',
  },
  {
    icon: 'fish',
    accent: 'primary',
    title: 'Log what you see',
    subtitle: 'Your own logbook, species by species',
  },
] as const;

export function GuestProfile(): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenScroll>
      <ContourCover id="reefcall" style={styles.cover}>
        <AppText variant="title">Dive together</AppText>
        <AppText color="onSurfaceVariant">An account is free and takes a minute.</AppText>
      </ContourCover>
      <View style={styles.actions}>
        <Button
          label="Create account"
          onPress={() => navigation.navigate('SignIn', { mode: 'createAccount' })}
        />
        <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
      </View>
      <RowGroup variant="plain">
        {BENEFITS.map(({ icon, accent, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} accent={accent} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow icon="lifebuoy" title="Safety notice" onPress={() => navigation.navigate('SafetyNotice')} />
      </RowGroup>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 176,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  actions: { gap: SPACING.sm },
});
