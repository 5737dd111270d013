import type { ReactElement } from 'react';
import { Banner, Button } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useSessionActions } from '../../hooks/session/useSessionActions';
import type { SessionDetail } from '../../services/analysis/sessionDetail';

interface SessionNoticesProps {
  detail: SessionDetail;
  hasTimedLaps: boolean;
}

/** Whatever is unusual about a session, each with the way to mend it. */
export function SessionNotices({ detail, hasTimedLaps }: SessionNoticesProps): ReactElement {
  const text = useStrings().session;
  const { session, hasTrace, layoutHasLine } = detail;
  const actions = useSessionActions(session);

  if (session.state === 'recording') {
    return (
      <Banner tone="info" title={text.stillRecording}>
        <Button label={text.backToRecording} onPress={actions.backToRecording} />
      </Banner>
    );
  }
  return (
    <>
      {session.supersededBy && (
        <Banner tone="caution" title={text.superseded} message={text.supersededMessage}>
          <Button
            variant="secondary"
            label={text.countThisTiming}
            onPress={actions.countThisTiming}
          />
        </Banner>
      )}
      {hasTrace && !layoutHasLine && (
        <Banner tone="caution" title={text.noLine} message={text.noLineMessage}>
          <Button icon="flag" label={text.setLine} onPress={actions.editLine} />
        </Banner>
      )}
      {hasTrace && layoutHasLine && !hasTimedLaps && (
        <Banner tone="caution" title={text.noLaps} message={text.noLapsMessage}>
          <Button icon="flag" label={text.setLine} onPress={actions.editLine} />
        </Banner>
      )}
      {!hasTrace && session.source !== 'manual' && (
        <Banner tone="info" title={text.tracesElsewhere} message={text.tracesElsewhereMessage} />
      )}
    </>
  );
}
