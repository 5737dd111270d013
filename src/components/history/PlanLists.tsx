import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { HistoryPlan, PlannedDay } from '../../domain/history/plan';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts, placeName } from '../../domain/names';
import { Chip, Column, ListRow, Section, Text } from '../ui';
import { FoldedRows } from './FoldedRows';

function Status({ isNew }: { isNew: boolean }): ReactElement {
  const { history } = useStrings();
  if (isNew) return <Chip icon="add" color="brandInk" label={history.isNew} />;
  return <Chip icon="checkmark" label={history.isMatched} />;
}

function NameRow({ title, isNew }: { title: string; isNew: boolean }): ReactElement {
  return (
    <ListRow title={title}>
      <Status isNew={isNew} />
    </ListRow>
  );
}

function DayRow({ day }: { day: PlannedDay }): ReactElement {
  const { history, common } = useStrings();
  const { date, layout, car, isNew } = day.event;
  return (
    <ListRow
      title={joinFacts(common.date(date), history.lapsAdded(day.newLapCount))}
      detail={[placeName(layout.track.name, layout.name), car?.name].filter(Boolean).join('\n')}
    >
      <Column gap="hair" align="flex-end">
        <Text variant="figure">{formatLapTime(day.bestLapMs)}</Text>
        <Status isNew={isNew} />
      </Column>
    </ListRow>
  );
}

/** The tracks, cars and events that an import adds or matches. */
export function PlanLists({ plan }: { plan: HistoryPlan }): ReactElement | null {
  const { history } = useStrings();
  if (plan.days.length === 0) return null;
  return (
    <>
      <Section title={history.tracks}>
        <FoldedRows items={plan.layouts}>
          {({ id, track, name, isNew }) => (
            <NameRow key={id} title={placeName(track.name, name)} isNew={isNew} />
          )}
        </FoldedRows>
      </Section>
      {plan.cars.length > 0 && (
        <Section title={history.cars}>
          <FoldedRows items={plan.cars}>
            {({ id, name, isNew }) => <NameRow key={id} title={name} isNew={isNew} />}
          </FoldedRows>
        </Section>
      )}
      <Section title={history.events}>
        <FoldedRows items={plan.days}>
          {(day) => <DayRow key={day.event.id} day={day} />}
        </FoldedRows>
      </Section>
    </>
  );
}
