import { HOUR_MS } from '@reefcall/core/time/durations';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TimeSelection } from './useTimeSelection';

interface ScrubAreaProps {
  selection: TimeSelection;
  accessibilityLabel: string;
  valueText: string;
  /** Draws a chart of the selected day from edge to edge. */
  children: (width: number) => ReactNode;
}

/** A drag scrubs after this horizontal distance, so a vertical drag still scrolls the screen. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects an hour of the day on a tap, a horizontal drag or a screen reader's adjust gesture. */
export function ScrubArea({
  selection,
  accessibilityLabel,
  valueText,
  children,
}: ScrubAreaProps): ReactElement {
  const { day, time, selectHour } = selection;
  const [width, setWidth] = useState(0);
  const hourCount = Math.ceil((day.endTime - day.startTime) / HOUR_MS);
  const hourIndex = time === null ? -1 : Math.floor((time - day.startTime) / HOUR_MS);

  function selectHourIndex(index: number): void {
    selectHour(day.startTime + clamp(index, 0, hourCount - 1) * HOUR_MS);
  }

  function selectTouchedHour({ x }: { x: number }): void {
    selectHourIndex(Math.floor((x / width) * hourCount));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectTouchedHour),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectTouchedHour),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectHourIndex(hourIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children(width)}
      </View>
    </GestureDetector>
  );
}
