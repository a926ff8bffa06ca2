import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SPACING } from '../../theme/spacing';
import type { Accent } from '../../theme/themes';

export interface InfoSection {
  icon: IconName;
  accent?: Accent;
  title: string;
  text: string;
}

interface InfoPageProps {
  heading: string;
  sections: readonly InfoSection[];
  /** Content after the sections. */
  children?: ReactNode;
}

export function InfoPage({ heading, sections, children }: InfoPageProps): ReactElement {
  return (
    <ScreenScroll>
      <AppText variant="heading" role="heading">
        {heading}
      </AppText>
      {sections.map(({ icon, accent, title, text }) => (
        <View key={title} style={styles.section}>
          <IconTile icon={icon} accent={accent} size={40} />
          <View style={styles.text}>
            <AppText variant="rowTitle" role="heading">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </View>
        </View>
      ))}
      {children}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
