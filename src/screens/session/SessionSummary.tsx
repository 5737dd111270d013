import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AgainstBestButton } from '../../components/compare/AgainstBestButton';
import { LapListHeading } from '../../components/laps/LapRow';
import { SessionStats } from '../../components/laps/SessionStats';
import { Button, Chip, Column, Row, Tappable, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { isTimed } from '../../domain/laps/lap';
import { placeName } from '../../domain/names';
import { useSessionActions } from '../../hooks/session/useSessionActions';
import type { SessionLaps } from '../../hooks/session/useSessionLaps';
import type { SessionDetail } from '../../services/analysis/sessionDetail';
import { SessionNotices } from './SessionNotices';

interface SessionSummaryProps {
  detail: SessionDetail;
  laps: SessionLaps;
}

/** Everything above the list of laps. */
export function SessionSummary({ detail, laps }: SessionSummaryProps): ReactElement {
  const { common, session: text } = useStrings();
  const { session, fastestLap } = detail;
  const { editNotes } = useSessionActions(session);
  const hasTimedLaps = detail.laps.some(isTimed);
  const isPersonalBest = !session.supersededBy && laps.bestLap?.timeMs === detail.personalBestMs;

  return (
    <Column gap="base">
      <Column>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {placeName(session.trackName, session.layoutName)}
        </Text>
        <Row gap="hair" wraps>
          <Chip label={common.date(session.date)} />
          <Chip label={common.timedWith(common.sources[session.source], session.rateHz)} />
          {session.conditions && <Chip label={common.conditions[session.conditions]} />}
          {isPersonalBest && <Chip icon="trophy" color="brandInk" label={common.personalBest} />}
        </Row>
        {session.notes !== '' && (
          <Tappable onPress={editNotes}>
            <Text variant="detail" color="inkSoft" numberOfLines={4}>
              {session.notes}
            </Text>
          </Tappable>
        )}
      </Column>
      <SessionNotices detail={detail} hasTimedLaps={hasTimedLaps} />
      {hasTimedLaps && (
        <SessionStats laps={detail.laps} bestLap={laps.bestLap} optimalLap={laps.optimalLap} />
      )}
      {hasTimedLaps && detail.hasTrace && (
        <Row wraps>
          <Button
            icon="git-compare-outline"
            size="small"
            label={text.compareLaps}
            onPress={laps.compareInSession}
            style={styles.action}
          />
          {fastestLap && fastestLap.sessionId !== session.id && (
            <AgainstBestButton
              isPersonalBest={fastestLap.isPersonalBest}
              onPress={laps.compareWithFastest}
            />
          )}
        </Row>
      )}
      {detail.laps.length > 0 && <LapListHeading laps={detail.laps} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
