import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { PinCounts } from '@reefcall/core/map/areaContents';
import { PIN_KIND_STYLES } from './pinKindStyles';

interface AreaHeaderProps {
  counts: PinCounts;
}

/** The list's title beside "101 sites · 1 Beacon · 1 event". On a narrow screen, icons replace the nouns. */
export function AreaHeader({ counts }: AreaHeaderProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const presentKinds = PIN_KIND_STYLES.filter(({ kind }) => counts[kind] > 0);
  const summary = joinDetails(presentKinds.map(({ kind, noun }) => formatCount(counts[kind], noun)));

  if (!isNarrow) return <SectionHeader title="In this area" detail={summary} />;

  return (
    <View style={styles.header}>
      <SectionHeader title="In this area" />
      <View accessible accessibilityLabel={summary} style={styles.counts}>
        {presentKinds.map(({ kind, icon, accent }) => (
          <View key={kind} style={styles.count}>
            <Icon name={icon} size={16} color={accent} />
            <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatNumber(counts[kind])}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  counts: { flexDirection: 'row', gap: SPACING.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
