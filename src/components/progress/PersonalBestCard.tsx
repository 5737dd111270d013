import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { formatGap, formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import type { Progress } from '../../domain/progress/progress';
import type { ShownEvent } from '../../domain/progress/progressFilters';
import { Card, Chip, Icon, Row, Stat } from '../ui';

interface PersonalBestCardProps {
  progress: Progress<ShownEvent>;
  onOpenEvent(eventId: string): void;
}

export function PersonalBestCard({ progress, onOpenEvent }: PersonalBestCardProps): ReactElement {
  const { common, progress: strings } = useStrings();
  const { best, events } = progress;
  const sinceFirstMs = best.bestLapMs - events[0]!.bestLapMs;

  return (
    <Card onPress={() => onOpenEvent(best.id)}>
      <Row>
        <Stat
          size="hero"
          color="brandInk"
          value={formatLapTime(best.bestLapMs)}
          label={joinFacts(common.personalBest, common.date(best.date), best.car?.name)}
        />
        <Icon name="chevron-forward" size={18} />
      </Row>
      {sinceFirstMs < 0 && (
        <Row>
          <Chip
            icon="trending-up"
            color="faster"
            label={strings.sinceFirstEvent(formatGap(sinceFirstMs))}
          />
        </Row>
      )}
    </Card>
  );
}
