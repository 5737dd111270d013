import type { ReactElement } from 'react';
import { JobProgress } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useVideoRelink } from '../../hooks/session/useSessionVideo';

interface RelinkingProps {
  sessionId: string;
  children(relink: () => void): ReactElement;
}

/** Shows a relink's progress in place of its button. Held any higher, it would redraw the graphs. */
export function Relinking({ sessionId, children }: RelinkingProps): ReactElement {
  const { video } = useStrings().session;
  const { progress, cancel, relink } = useVideoRelink(sessionId);
  if (progress === null) return children(relink);
  return <JobProgress label={video.relinking} fraction={progress} onCancel={cancel} />;
}
