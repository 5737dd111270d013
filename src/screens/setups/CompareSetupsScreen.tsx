import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DiffTable } from '../../components/setups/DiffTable';
import { PaceComparison } from '../../components/setups/PaceComparison';
import { EmptyState, Loaded, Pair, Screen, SelectField } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import { diffSheets } from '../../domain/setups/diff';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useUnits } from '../../hooks/useUnits';
import {
  loadSheetComparison,
  type ChosenSheets,
  type SheetComparison,
} from '../../services/setups/comparison';

type ComparisonProps = SheetComparison & { onChoose(chosen: ChosenSheets): void };

function Comparison({ choices, from, to, onChoose }: ComparisonProps): ReactElement {
  const words = useStrings().setups.compare;
  const router = useRouter();
  const { pressureUnit } = useUnits();
  if (!from)
    return (
      <EmptyState
        icon="git-compare-outline"
        title={words.aloneTitle}
        message={words.aloneMessage}
      />
    );

  const options = choices.map(({ eventId, date, place, carName, bestLapMs }) => ({
    value: eventId,
    label: words.shortDate(date),
    detail: joinFacts(place, carName, bestLapMs !== null && formatLapTime(bestLapMs)),
  }));
  // Picking the other side's setup swaps the two.
  const choose = (fromId: string, toId: string): void =>
    onChoose(fromId === toId ? { fromId: to.eventId, toId: from.eventId } : { fromId, toId });

  return (
    <Screen>
      <Pair>
        <SelectField
          label={words.from}
          options={options}
          value={from.eventId}
          onChange={(fromId) => choose(fromId, to.eventId)}
        />
        <SelectField
          label={words.to}
          options={options}
          value={to.eventId}
          onChange={(toId) => choose(from.eventId, toId)}
        />
      </Pair>
      <PaceComparison
        from={from}
        to={to}
        onOpenLaps={(eventId) => router.push(`/event/${eventId}`)}
      />
      <DiffTable
        diff={diffSheets(from.sheet, to.sheet, pressureUnit)}
        pressureUnit={pressureUnit}
      />
    </Screen>
  );
}

export function CompareSetupsScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { title } = useStrings().setups.compare;
  const [chosen, setChosen] = useState<ChosenSheets>({ toId: eventId });
  const query = useLogbookQuery(['sheetComparison', chosen], (reader) =>
    loadSheetComparison(reader, chosen),
  );
  return (
    <>
      <Stack.Screen options={{ title }} />
      <Loaded query={query}>
        {(comparison) => <Comparison {...comparison} onChoose={setChosen} />}
      </Loaded>
    </>
  );
}
