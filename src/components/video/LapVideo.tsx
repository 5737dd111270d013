import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStrings } from '../../contexts/LanguageContext';
import type { AlignedLap } from '../../domain/analysis/compareLaps';
import { shareAtElapsed, valueAt } from '../../domain/analysis/cursor';
import { chapterIndexAt, nextChapterMs, type Footage } from '../../domain/analysis/footage';
import { endMsOf } from '../../domain/laps/lap';
import { useCursorHolder, type Cursor } from '../charts/cursor';
import { Card } from '../ui';
import { ChapterPlayer } from './ChapterPlayer';
import { PlayButton } from './PlayButton';
import { VideoNotice } from './VideoNotice';

interface LapVideoProps {
  lap: AlignedLap;
  chapters: readonly Footage[];
  cursor: Cursor;
  isLeading: boolean;
  height: number;
}

/** Playing has reached a stretch with no picture: go on where it resumes in this lap, or stop. */
function skipHole(cursor: Cursor, lap: AlignedLap, chapters: readonly Footage[]): void {
  const traceMs = lap.startMs + valueAt(lap.elapsedMs, cursor.share.get());
  if (chapterIndexAt(chapters, traceMs) >= 0) return;
  const resumeMs = nextChapterMs(chapters, traceMs);
  if (resumeMs === null || resumeMs >= endMsOf(lap)) cursor.heldBy.set('nobody');
  else cursor.share.set(shareAtElapsed(lap.elapsedMs, resumeMs + 1 - lap.startMs));
}

/** A lap's video at the cursor, from whichever chapter holds that moment. */
export function LapVideo({ chapters, height, ...playing }: LapVideoProps): ReactElement {
  const { lap, cursor, isLeading } = playing;
  const { video } = useStrings().session;
  const { startMs, elapsedMs } = lap;
  const { share } = cursor;
  const holder = useCursorHolder(cursor);
  // A phone has few video decoders, so a screen further back gives its own up.
  const isFocused = useIsFocused();
  const [index, setIndex] = useState<number | null>(null);
  const chapter = index === null ? undefined : chapters[index];
  const isInHole = index === -1;

  useAnimatedReaction(
    () => chapterIndexAt(chapters, startMs + valueAt(elapsedMs, share.get())),
    (now, before) => {
      if (now !== before) scheduleOnRN(setIndex, now);
    },
  );
  useEffect(() => {
    if (isLeading && isInHole && holder === 'video') skipHole(cursor, lap, chapters);
  }, [isLeading, isInHole, holder, cursor, lap, chapters]);

  return (
    <Card style={[styles.frame, { height }]}>
      {isInHole && <VideoNotice message={video.noneHere} />}
      {isFocused && chapter && (
        <ChapterPlayer
          key={`${chapter.uri} ${isLeading}`}
          chapter={chapter}
          holder={holder}
          {...playing}
        />
      )}
      {isFocused && isLeading && <PlayButton cursor={cursor} isPlaying={holder === 'video'} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
});
