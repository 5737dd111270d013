import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStrings } from '../../contexts/LanguageContext';
import type { AlignedLap } from '../../domain/analysis/compareLaps';
import { shareAtElapsed, valueAt } from '../../domain/analysis/cursor';
import type { Footage } from '../../domain/analysis/footage';
import { moveCursor, type Cursor, type CursorHolder } from '../charts/cursor';
import { handOver, keepUp, preparePlayer, seek, TIME_UPDATE_MS } from './playerControls';
import { VideoNotice } from './VideoNotice';

// Android would otherwise slow the whole screen to the video's frame rate.
const PLAYER_OPTIONS = { videoChangeFrameRateStrategy: 'off' } as const;

interface ChapterPlayerProps {
  chapter: Footage;
  lap: AlignedLap;
  cursor: Cursor;
  holder: CursorHolder;
  /** The leading video has the sound and moves the cursor. Any other keeps up with the cursor. */
  isLeading: boolean;
}

/** Ties one video file to the cursor. Mount a new one for each file. */
export function ChapterPlayer(props: ChapterPlayerProps): ReactElement {
  const { chapter, lap, cursor, holder, isLeading } = props;
  const { video } = useStrings().session;
  const { share, heldBy } = cursor;
  const { elapsedMs } = lap;
  const firstFrameMs = chapter.startMs - lap.startMs;
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(
    chapter.uri,
    (made) => preparePlayer(made, !isLeading),
    PLAYER_OPTIONS,
  );
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  const cursorSeconds = useCallback(
    () => (valueAt(elapsedMs, share.get()) - firstFrameMs) / 1000,
    [elapsedMs, share, firstFrameMs],
  );
  const seekToCursor = useCallback(() => {
    // A call from the UI thread can arrive after unmounting, when the player has been released.
    if (view.current) seek(player, cursorSeconds());
  }, [player, cursorSeconds]);

  /** Glides to where the video will be at its next report, so that the cursor doesn't trail it. */
  function leadCursor(seconds: number): void {
    const nextMs = firstFrameMs + seconds * 1000 + TIME_UPDATE_MS;
    if (nextMs >= lap.timeMs) return moveCursor(cursor, 1, 'nobody');
    const next = shareAtElapsed(elapsedMs, nextMs);
    // Until its seek ends, a new player reports the start of its file.
    if (next <= share.get()) return;
    share.set(withTiming(next, { duration: TIME_UPDATE_MS, easing: Easing.linear }));
  }

  useEffect(() => handOver(player, holder, cursorSeconds()), [player, holder, cursorSeconds]);
  useAnimatedReaction(
    () => share.get(),
    () => {
      if (heldBy.get() !== 'video') scheduleOnRN(seekToCursor);
    },
  );
  useEventListener(player, 'sourceLoad', seekToCursor);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // A finger takes the cursor before React hears of it, and Play seeks only once React has.
    if (heldBy.get() !== 'video' || holder !== 'video') return;
    if (isLeading) leadCursor(currentTime);
    else keepUp(player, currentTime, cursorSeconds());
  });
  useEventListener(player, 'playToEnd', () => {
    if (!isLeading || heldBy.get() !== 'video') return;
    const pastEnd = shareAtElapsed(elapsedMs, firstFrameMs + chapter.durationMs + 1);
    moveCursor(cursor, pastEnd, pastEnd < 1 ? 'video' : 'nobody');
  });

  if (status === 'error') return <VideoNotice message={video.unplayable} />;
  return (
    <VideoView
      ref={view}
      player={player}
      aria-label={video.label}
      nativeControls={false}
      // Android's default surface ignores rounded corners, and whatever scrolls beneath it.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
