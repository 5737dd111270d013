import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { HistoryPlan, PlannedDay } from '../../domain/history/plan';
import { placeName } from '../../domain/names';
import { Chip, ListRow, Section } from '../ui';
import { FoldedRows } from './FoldedRows';

interface PlannedRowProps {
  title: string;
  detail?: string;
  isNew: boolean;
}

function PlannedRow({ isNew, ...row }: PlannedRowProps): ReactElement {
  const { history } = useStrings();
  return (
    <ListRow {...row}>
      {isNew ? (
        <Chip icon="add" color="brandInk" label={history.isNew} />
      ) : (
        <Chip icon="checkmark" label={history.isMatched} />
      )}
    </ListRow>
  );
}

function DayRow({ day }: { day: PlannedDay }): ReactElement {
  const { history, common } = useStrings();
  const { date, layout, car, isNew } = day.event;
  return (
    <PlannedRow
      title={`${common.date(date)} · ${history.lapsAdded(day.newLapCount)}`}
      detail={[placeName(layout.track.name, layout.name), car?.name].filter(Boolean).join(' · ')}
      isNew={isNew}
    />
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
            <PlannedRow key={id} title={placeName(track.name, name)} isNew={isNew} />
          )}
        </FoldedRows>
      </Section>
      {plan.cars.length > 0 && (
        <Section title={history.cars}>
          <FoldedRows items={plan.cars}>
            {({ id, name, isNew }) => <PlannedRow key={id} title={name} isNew={isNew} />}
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
