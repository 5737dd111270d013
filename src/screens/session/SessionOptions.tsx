import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useSessionActions } from '../../hooks/session/useSessionActions';
import type { SessionVideo } from '../../hooks/session/useSessionVideo';
import type { SessionDetail } from '../../services/analysis/sessionDetail';
import { ShareSessionRow } from '../backup/ShareSessionRow';
import { Relinking } from './Relinking';

interface SessionOptionsProps {
  detail: SessionDetail;
  video: SessionVideo;
}

/** Whatever can be done to a finished session. */
export function SessionOptions({ detail, video }: SessionOptionsProps): ReactElement | null {
  const text = useStrings().session;
  const { session, hasTrace, layoutHasLine } = detail;
  const actions = useSessionActions(session);
  if (session.state === 'recording') return null;

  return (
    <>
      <RowGroup>
        <ListRow icon="document-text-outline" title={text.editTitle} onPress={actions.editNotes} />
        {session.source === 'manual' && (
          <ListRow
            icon="stopwatch-outline"
            title={text.editLapTimes}
            onPress={actions.editLapTimes}
          />
        )}
        {hasTrace && layoutHasLine && (
          <ListRow icon="flag-outline" title={text.moveLine} onPress={actions.editLine} />
        )}
        {hasTrace && <ShareSessionRow sessionId={session.id} />}
        {video.isRemoved && (
          <Relinking sessionId={session.id}>
            {(relink) => (
              <ListRow icon="videocam-outline" title={text.video.relink} onPress={relink} />
            )}
          </Relinking>
        )}
        {video.playable.length > 0 && (
          <ListRow icon="videocam-off-outline" title={text.video.remove} onPress={video.remove} />
        )}
      </RowGroup>
      <Button variant="danger" icon="trash-outline" label={text.delete} onPress={actions.delete} />
    </>
  );
}
