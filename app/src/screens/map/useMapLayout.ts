import type { ViewPadding, ViewSize } from '@reefcall/core/map/viewport';
import { useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface MapLayout {
  size: ViewSize;
  /** The list's heights: its header only, about three rows, and all the space under the search controls. */
  sheetHeights: [collapsed: number, resting: number, expanded: number];
  /** Keeps pins clear of the search controls, the buttons and the resting list. */
  padding: ViewPadding;
  onLayout: (event: LayoutChangeEvent) => void;
}

export const RESTING_SHEET_INDEX = 1;
export const EXPANDED_SHEET_INDEX = 2;

const SEARCH_CONTROLS_HEIGHT = 110;
const COLLAPSED_SHEET_HEIGHT = 56;
const RESTING_SHEET_HEIGHT = 262;
const MAX_RESTING_SHEET_FRACTION = 0.38;
const PIN_MARGIN = 48;
const BUTTON_ROW_HEIGHT = 44;

export function useMapLayout(): MapLayout {
  const insets = useSafeAreaInsets();
  const [{ width, height }, setSize] = useState<ViewSize>(() => Dimensions.get('window'));

  return useMemo(() => {
    const controlsBottom = insets.top + SEARCH_CONTROLS_HEIGHT;
    const restingHeight = Math.min(RESTING_SHEET_HEIGHT, Math.round(height * MAX_RESTING_SHEET_FRACTION));
    return {
      size: { width, height },
      sheetHeights: [COLLAPSED_SHEET_HEIGHT, restingHeight, height - controlsBottom],
      padding: {
        top: controlsBottom + PIN_MARGIN,
        bottom: restingHeight + BUTTON_ROW_HEIGHT + PIN_MARGIN,
        horizontal: PIN_MARGIN,
      },
      onLayout: ({ nativeEvent: { layout } }) => {
        // A hidden tab is laid out with no size.
        if (layout.height > 0) setSize(layout);
      },
    };
  }, [insets.top, width, height]);
}
