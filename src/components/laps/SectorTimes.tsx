import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatSectorTime, type SectorTimesMs } from '../../domain/analysis/sectors';
import { fontFamily, typeSize } from '../../theme';
import { Row, Text } from '../ui';

interface SectorTimesProps {
  sectorsMs: SectorTimesMs;
  bestSectorsMs?: SectorTimesMs;
}

/** A lap's three sectors. Those that no lap beat are bold and underlined. */
export function SectorTimes({ sectorsMs, bestSectorsMs }: SectorTimesProps): ReactElement {
  return (
    <Row gap="base" wraps style={styles.sectors}>
      {sectorsMs.map((timeMs, sector) => {
        const isBest = timeMs === bestSectorsMs?.[sector];
        return (
          <Text
            key={sector}
            variant="figureSmall"
            color={isBest ? 'brandInk' : 'inkSoft'}
            style={[styles.time, isBest && styles.best]}
          >
            {formatSectorTime(timeMs)}
          </Text>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  sectors: { rowGap: 0 },
  time: { fontSize: typeSize.caption },
  best: { fontFamily: fontFamily.boldFigures, textDecorationLine: 'underline' },
});
