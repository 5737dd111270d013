import type { ReactElement } from 'react';
import { ListRow } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useShareSession } from '../../hooks/backup/useShareSession';

/** For a session whose trace is on this phone. */
export function ShareSessionRow({ sessionId }: { sessionId: string }): ReactElement {
  const { vbo } = useStrings().backup;
  const { isPreparing, share } = useShareSession(sessionId);
  return (
    <ListRow
      icon="share-outline"
      title={vbo.title}
      detail={isPreparing ? vbo.preparing : vbo.detail}
      onPress={share}
    />
  );
}
