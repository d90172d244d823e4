import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { memo, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useStore } from 'zustand';

import { mapColors } from '../../constants/map';
import { colors, iconSizes, radii } from '../../constants/theme';
import type { Coordinate } from '../../domain/geo/coordinate';
import { layOutThumbnail, type ThumbnailTile } from '../../domain/map/thumbnailLayout';
import type { Size } from '../../domain/map/viewport';
import { getTilePath, getTileUrl, type TileFile } from '../../domain/tiles/tile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';

interface RouteThumbnailProps {
  path: Coordinate[];
  size: number | Size;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

function TileImage({ tile, frame }: ThumbnailTile) {
  const { services, mapAreas } = useRuntime();
  const isOnline = useIsOnline();
  const tileRevision = useStore(mapAreas.store, (state) => state.tileRevision);
  const file: TileFile = { ...tile, layer: 'base' };
  const { data: savedUri, isPending } = useQuery({
    queryKey: ['savedTileUri', getTilePath(file), tileRevision],
    queryFn: () => services.files.getUri(getTilePath(file)),
    staleTime: Infinity,
  });

  const uri = savedUri ?? (isOnline && !isPending ? getTileUrl(services.api.baseUrl, file) : null);
  return uri && <Image source={{ uri }} accessibilityLabel="" style={[styles.tile, frame]} />;
}

/** A path over tile images, for lists. It uses saved tiles where it can, and no map view. */
export const RouteThumbnail = memo(function RouteThumbnail(props: RouteThumbnailProps) {
  const { path, size, color = colors.plannedRoute, style } = props;
  const { width, height } = typeof size === 'number' ? { width: size, height: size } : size;
  const layout = useMemo(() => layOutThumbnail(path, { width, height }), [path, width, height]);

  if (!layout) {
    return (
      <View aria-hidden style={[styles.frame, styles.placeholder, { width, height }, style]}>
        <MapTrifoldIcon size={iconSizes.xl} color={colors.textMuted} />
      </View>
    );
  }
  const line = {
    points: layout.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {layout.tiles.map(({ tile, frame }) => (
        <TileImage key={`${tile.z}/${tile.x}/${tile.y}`} tile={tile} frame={frame} />
      ))}
      <View>
        <Svg width={width} height={height}>
          <Polyline {...line} stroke={mapColors.halo} strokeWidth={5} />
          <Polyline {...line} stroke={color} strokeWidth={2.5} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: mapColors.ground },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  tile: { position: 'absolute' },
});
