import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SheetBackground, SheetHandle } from '../../components/ui/SheetFrame';
import { Touchable } from '../../components/ui/Touchable';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { AreaHeader } from './AreaHeader';
import type { PinCounts } from '@reefcall/core/map/areaContents';
import { EXPANDED_SHEET_INDEX, RESTING_SHEET_INDEX } from './useMapLayout';

interface AreaSheetProps {
  counts: PinCounts;
  heights: number[];
  /** The index of the current height. */
  index: number;
  onIndexChange: (index: number) => void;
  /** Receives the distance from the top of the map to the top of the sheet. */
  sheetTop: SharedValue<number>;
  children: ReactNode;
}

/** The draggable sheet over the map. Pressing its header also expands it, for those who cannot drag. */
export function AreaSheet({
  counts,
  heights,
  index,
  onIndexChange,
  sheetTop,
  children,
}: AreaSheetProps): ReactElement {
  const isExpanded = index === EXPANDED_SHEET_INDEX;

  return (
    <BottomSheet
      accessible={false}
      index={index}
      snapPoints={heights}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedPosition={sheetTop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onChange={(nextIndex) => onIndexChange(nextIndex)}
    >
      <Touchable
        accessibilityHint={isExpanded ? 'Shows the map' : 'Shows the whole list'}
        aria-expanded={isExpanded}
        onPress={() => onIndexChange(isExpanded ? RESTING_SHEET_INDEX : EXPANDED_SHEET_INDEX)}
        style={styles.header}
      >
        <SheetHandle />
        <AreaHeader counts={counts} />
      </Touchable>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
