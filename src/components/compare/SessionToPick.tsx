import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { LoggedLap, SessionFacts } from '../../domain/analysis/loggedLap';
import { formatLapTime } from '../../domain/laps/lapTime';
import { verdictOf } from '../laps/lapVerdict';
import { Column, Icon, ListRow, RowGroup, Tappable, Text } from '../ui';
import { howTimed, whenDriven } from './sessionWords';

interface SessionToPickProps {
  session: SessionFacts & { bestLapMs: number | null };
  pickedCount: number;
  isOpen: boolean;
  onToggle(): void;
  /** Its laps, shown while it is open. */
  children: ReactNode;
}

export function SessionToPick({
  session,
  pickedCount,
  isOpen,
  onToggle,
  children,
}: SessionToPickProps): ReactElement {
  const strings = useStrings();
  return (
    <RowGroup>
      <Tappable aria-expanded={isOpen} onPress={onToggle}>
        <ListRow title={whenDriven(session, strings)} detail={howTimed(session, strings)}>
          <Column gap="none" align="flex-end">
            {session.bestLapMs !== null && (
              <Text variant="figure">{formatLapTime(session.bestLapMs)}</Text>
            )}
            {pickedCount > 0 && (
              <Text variant="caption" color="brandInk">
                {strings.compare.chosenCount(pickedCount)}
              </Text>
            )}
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </ListRow>
      </Tappable>
      {isOpen && children}
    </RowGroup>
  );
}

interface LapToPickProps {
  lap: LoggedLap;
  isBest: boolean;
  isPicked: boolean;
  isDisabled: boolean;
  onToggle(): void;
}

export function LapToPick({
  lap,
  isBest,
  isPicked,
  isDisabled,
  onToggle,
}: LapToPickProps): ReactElement {
  const strings = useStrings();
  return (
    <Tappable role="checkbox" aria-checked={isPicked} disabled={isDisabled} onPress={onToggle}>
      <ListRow
        icon={isPicked ? 'checkbox' : 'square-outline'}
        color={isPicked ? 'brandInk' : undefined}
        title={strings.common.lapName(lap.number)}
        detail={isBest ? strings.session.best : (verdictOf(lap, strings) ?? undefined)}
      >
        <Text variant="figureSmall" color={isBest ? 'brandInk' : 'ink'}>
          {formatLapTime(lap.timeMs)}
        </Text>
      </ListRow>
    </Tappable>
  );
}
