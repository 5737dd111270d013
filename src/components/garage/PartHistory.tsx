import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../domain/names';
import type { Consumable } from '../../domain/rows';
import { roundDriven } from '../../domain/wear/rounding';
import { measurementOf } from '../../domain/wear/partTimes';
import { isMeasured, type Wear } from '../../domain/wear/wear';
import { ListRow, RowGroup, Text } from '../ui';
import { drivenHours } from './wearWords';

function Reading({ value, unit }: { value: number | null; unit: string }): ReactElement | null {
  const { amount } = useStrings().garage.wear;
  return value === null ? null : <Text variant="figure">{amount(value, unit)}</Text>;
}

function Caveats({ hoursInDoubt, hoursAssumed }: Wear): ReactElement {
  const strings = useStrings();
  const { inDoubt, assumed } = strings.garage.wear;
  const caveat = (hours: number, say: typeof inDoubt): ReactNode =>
    roundDriven(hours) > 0 && (
      <Text variant="detail" color="inkSoft">
        {say(drivenHours(strings, hours))}
      </Text>
    );
  return (
    <>
      {caveat(hoursAssumed, assumed)}
      {caveat(hoursInDoubt, inDoubt)}
    </>
  );
}

/** The dates and readings that a part's figures rest on. A past part has no `wear`. */
export function PartHistory({ part, wear }: { part: Consumable; wear: Wear | null }): ReactElement {
  const strings = useStrings();
  const { date } = strings.common;
  const { wear: words, replace } = strings.garage;
  const measurement = measurementOf(part);
  const drivenSince = wear && words.drivenSince(drivenHours(strings, wear.hoursSinceMeasured));

  return (
    <>
      <RowGroup>
        {part.replacedOn && <ListRow title={replace.replaced} detail={date(part.replacedOn)} />}
        {measurement && (
          <ListRow
            title={words.lastMeasured}
            detail={joinFacts(date(measurement.date), drivenSince)}
          >
            <Reading value={part.currentValue} unit={part.unit} />
          </ListRow>
        )}
        <ListRow title={words.installed} detail={date(part.installedOn)}>
          <Reading value={part.startValue} unit={part.unit} />
        </ListRow>
      </RowGroup>
      {wear && isMeasured(part) && <Caveats {...wear} />}
    </>
  );
}
