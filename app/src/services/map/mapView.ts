import type { Position } from '@reefcall/core/geo/position';
import type { MapCamera } from '@reefcall/core/map/viewport';
import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
  SymbolLayer,
  SymbolLayerStyle,
} from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentProps, ReactElement, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

export type MapExpression = NonNullable<ComponentProps<typeof SymbolLayer>['filter']>;

interface Layer<Type, Style> {
  id: string;
  type: Type;
  filter?: MapExpression;
  minZoom?: number;
  layout?: Style;
  paint?: Style;
}

/** A layer of the Mapbox style specification, with its property names in camel case. */
export type MapLayer =
  | Layer<'circle', CircleLayerStyle>
  | Layer<'fill', FillLayerStyle>
  | Layer<'line', LineLayerStyle>
  | Layer<'symbol', SymbolLayerStyle>;

/** GeoJSON and the layers that draw it, from the bottom up. */
export interface MapSource {
  id: string;
  shape: FeatureCollection;
  layers: MapLayer[];
  /** Read once, when the source is created. */
  clustering?: {
    radius: number;
    maxZoom: number;
    properties: Record<string, [MapExpression, MapExpression]>;
  };
  /** Receives the features under a tap. Only the topmost source that has any is called. */
  onPress?: (features: Feature[]) => void;
}

export interface MapTheme {
  isDark: boolean;
  waterColor: string;
  landColor: string;
  labelColor: string;
  /** The images that symbol layers name in `iconImage`. */
  images: Record<string, ImageRequireSource>;
}

export interface DraggablePin {
  position: Position;
  /** Drawn with the middle of its bottom edge on `position`. */
  element: ReactElement;
  onDragEnd: (position: Position) => void;
}

export interface CameraOptions {
  /** Pass false while another screen may cover the map: iOS cancels the animation of a hidden map. */
  isAnimated?: boolean;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, options?: CameraOptions): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  theme: MapTheme;
  /** Read once. `ref.moveCamera` moves the camera afterwards. */
  initialCamera: MapCamera;
  /** From the bottom up. Their ids and order stay the same while the map is mounted. */
  sources: MapSource[];
  isInteractive?: boolean;
  /** The height, in points, of whatever covers the bottom of the map. The logo and attribution sit above it. */
  bottomInset?: number;
  draggablePin?: DraggablePin;
  /** Called when the camera has stopped moving. Its identity must be stable. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}

export const CAMERA_ANIMATION_MS = 600;
/** The side, in points, of the square around a tap that is searched for features. */
export const TAP_AREA_SIZE = 8;
