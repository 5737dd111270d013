import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import { hasFineRate } from '../../domain/analysis/compareLaps';
import type { CornerLoss } from '../../domain/analysis/cornerLosses';
import { formatGap } from '../../domain/laps/lapTime';
import { DISTANCE_UNITS, SPEED_UNITS, type UnitSystem } from '../../domain/units';
import type { Strings } from '../../i18n';
import { space } from '../../theme';
import { formatAmount } from '../charts/channels';
import { moveCursor, type Cursor } from '../charts/cursor';
import { lookOf } from '../charts/lapLooks';
import { Banner, ListRow, Row, RowGroup, Tappable, Text } from '../ui';

const NO_BREAK_SPACE = '\u00a0';

function causesOf(loss: CornerLoss, units: UnitSystem, { compare }: Strings): string {
  const [distance, speed] = [DISTANCE_UNITS[units], SPEED_UNITS[units]];
  const measures = [
    { amount: loss.brakedEarlierM, unit: distance, say: compare.braked },
    { amount: loss.apexSlowerMps, unit: speed, say: compare.atApex },
    { amount: loss.exitSlowerMps, unit: speed, say: compare.atExit },
    { amount: loss.lineShorterM, unit: distance, say: compare.line },
  ];
  const clauses = measures.flatMap(({ amount, unit, say }) => {
    if (amount === null) return [];
    return [say(formatAmount(amount, unit).replace(' ', NO_BREAK_SPACE), amount > 0)];
  });
  return clauses.length > 0 ? compare.sentence(clauses) : compare.noOneCause;
}

function CornerCost({ loss, units }: { loss: CornerLoss; units: UnitSystem }): ReactElement {
  const strings = useStrings();
  const { compare } = strings;
  return (
    <>
      <Row style={styles.spread}>
        <Text variant="strong">{compare.corner(loss.corner.number)}</Text>
        <Text variant="figure" color="slower">
          {compare.seconds(formatGap(loss.lostMs, 2))}
        </Text>
      </Row>

      <Text variant="detail" color="inkSoft">
        {causesOf(loss, units, strings)}
      </Text>
    </>
  );
}

interface WhereTheTimeWentProps {
  analysis: LapAnalysis;
  lapIndex: number;
  cursor: Cursor;
  units: UnitSystem;
}

/** The corners that cost a lap most. Tapping one takes the cursor to its apex. */
export function WhereTheTimeWent({
  analysis,
  lapIndex,
  cursor,
  units,
}: WhereTheTimeWentProps): ReactElement {
  const strings = useStrings();
  const { compare } = strings;
  const lap = analysis.laps[lapIndex]!;
  if (!lap.isMatched) {
    const title = compare.otherLine(lookOf(lapIndex).letter);
    return <Banner tone="caution" title={title} message={compare.otherLineMessage} />;
  }

  return (
    <>
      <RowGroup>
        {lap.losses.length === 0 && <ListRow title={compare.noCornerStandsOut} />}
        {lap.losses.map((loss) => (
          <Tappable
            key={loss.corner.number}
            onPress={() => moveCursor(cursor, loss.corner.apexM / analysis.lengthM, 'nobody')}
            style={styles.corner}
          >
            <CornerCost loss={loss} units={units} />
          </Tappable>
        ))}
      </RowGroup>
      {![analysis.laps[0]!, lap].every(hasFineRate) && (
        <Text variant="caption" color="inkSoft">
          {compare.coarseRate}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { paddingHorizontal: space.base, paddingVertical: space.tight },
  spread: { justifyContent: 'space-between' },
});
