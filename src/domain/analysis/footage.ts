/** One playable file of a session's video. Times are on the trace's clock. */
export interface Footage {
  uri: string;
  startMs: number;
  durationMs: number;
}

function footageEndMs({ startMs, durationMs }: Footage): number {
  'worklet';
  return startMs + durationMs;
}

/** Which chapter shows this moment, or −1 if none does. */
export function chapterIndexAt(chapters: readonly Footage[], traceMs: number): number {
  'worklet';
  return chapters.findIndex(
    (chapter) => traceMs >= chapter.startMs && traceMs < footageEndMs(chapter),
  );
}

/** Where the picture next begins after this moment, or null if it never does. */
export function nextChapterMs(chapters: readonly Footage[], traceMs: number): number | null {
  return chapters.find((chapter) => chapter.startMs > traceMs)?.startMs ?? null;
}
