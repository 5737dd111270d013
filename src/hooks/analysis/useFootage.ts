import { useServices } from '../../contexts/ServicesContext';
import type { Footage } from '../../domain/analysis/footage';
import { listChapters } from '../../services/importing/keptVideos';
import { useLogbookQuery } from '../useLogbookQuery';

export interface SessionFootage {
  playable: Footage[];
  /** Files that were moved or deleted outside the app. */
  missingNames: string[];
  isRemoved: boolean;
}

const NO_FOOTAGE: SessionFootage = { playable: [], missingNames: [], isRemoved: false };

export function useFootage(sessionId: string): SessionFootage {
  const { videos } = useServices().device;
  const { data, isPlaceholderData } = useLogbookQuery(['footage', sessionId], async (reader) => {
    const chapters = await listChapters(reader, videos, sessionId);
    return {
      playable: chapters.flatMap(({ uri, startMs, durationMs }) => {
        return uri ? [{ uri, startMs, durationMs }] : [];
      }),
      missingNames: chapters.filter(({ state }) => state === 'missing').map(({ name }) => name),
      isRemoved: chapters.some(({ state }) => state === 'removed'),
    };
  });
  // A placeholder would be another session's video.
  return data && !isPlaceholderData ? data : NO_FOOTAGE;
}
