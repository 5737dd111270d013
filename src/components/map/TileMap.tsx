import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import type { NativeMapProps } from '../../device/map';
import { GridMap, type GridMapProps } from './GridMap';
import { googleZoomOf } from './viewport';

/** Google reports no error when its tiles don't come. */
const LOAD_TIMEOUT_MS = 10_000;

interface TileMapProps extends GridMapProps {
  NativeMap: ComponentType<NativeMapProps>;
}

/** Google's map. The grid covers it until it has loaded, and stays if it doesn't. */
export function TileMap({ NativeMap, ...grid }: TileMapProps): ReactElement {
  const { colors } = useTheme();
  const [tiles, setTiles] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  useEffect(() => {
    if (tiles !== 'loading') return;
    const timer = setTimeout(() => setTiles('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tiles]);

  return (
    <>
      {tiles !== 'timedOut' && (
        <NativeMap
          centre={grid.viewport.centre}
          zoom={googleZoomOf(grid.viewport)}
          lines={grid.lines}
          edgeColor={colors.panel}
          onLoaded={() => setTiles('loaded')}
        />
      )}
      {tiles !== 'loaded' && <GridMap {...grid} />}
    </>
  );
}
