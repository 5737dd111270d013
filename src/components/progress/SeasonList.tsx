import { useState, type ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import type { Season } from '../../domain/progress/progress';
import type { ShownEvent } from '../../domain/progress/progressFilters';
import { TimeGap } from '../laps/TimeGap';
import { Column, Icon, ListRow, RowGroup, Section, Tappable, Text } from '../ui';
import { EventLine, type EventLinks } from './EventLine';

function SeasonRow({
  season,
  ...links
}: EventLinks & { season: Season<ShownEvent> }): ReactElement {
  const { logbook } = useStrings();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { year, events, bestLapMs, gain } = season;

  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <ListRow title={`${year}`} detail={logbook.tracks.eventCount(events.length)}>
          <Column gap="none" align="flex-end">
            <Text variant="figure">{formatLapTime(bestLapMs)}</Text>
            {gain && <TimeGap gapMs={gain.gapMs} />}
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </ListRow>
      </Tappable>
      {isOpen && (
        <Column gap="none" style={{ backgroundColor: colors.raised }}>
          {events.map((event) => <EventLine key={event.id} event={event} {...links} />).reverse()}
        </Column>
      )}
    </>
  );
}

/** Each season's best and its gain on the one before, newest first. A row opens to its events. */
export function SeasonList({
  seasons,
  ...links
}: EventLinks & { seasons: Season<ShownEvent>[] }): ReactElement {
  const { progress } = useStrings();
  return (
    <Section title={progress.seasons}>
      <RowGroup>
        {seasons
          .map((season) => <SeasonRow key={season.year} season={season} {...links} />)
          .reverse()}
      </RowGroup>
    </Section>
  );
}
