import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { COVER_THEME } from '../../theme/themes';
import { COVER_VIEW_SIZE, createCoverPattern, type CoverPalette } from './coverPattern';

interface ContourCoverProps extends ViewProps {
  /** The document id, which selects the hue and the contours. */
  id: string;
  palette?: CoverPalette;
}

const GRADIENT_START = { x: 0.7, y: 0 };
const GRADIENT_END = { x: 0.4, y: 1 };

/** A gradient with contour lines. Its children get the cover's dark theme in both colour schemes. */
export function ContourCover({
  id,
  palette = 'site',
  style,
  children,
  ...viewProps
}: ContourCoverProps): ReactElement {
  const { gradientColors, contourPath } = useMemo(() => createCoverPattern(id, palette), [id, palette]);

  return (
    <View style={[styles.cover, style]} {...viewProps}>
      <LinearGradient
        aria-hidden
        colors={gradientColors}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${COVER_VIEW_SIZE} ${COVER_VIEW_SIZE}`}
          preserveAspectRatio="xMaxYMin slice"
        >
          <Path
            d={contourPath}
            fill="none"
            stroke={COVER_THEME.colors.onSurface}
            strokeOpacity={0.16}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </LinearGradient>
      <ThemeProvider theme={COVER_THEME}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
