import type { VideoPlayer } from 'expo-video';
import type { CursorHolder } from '../charts/cursor';

export const TIME_UPDATE_MS = 100;
const SCRUBBING_TOLERANCE_SECONDS = 0.5;
/** An iPhone drops a seek to the very time that a loose seek is still heading for. */
const NUDGE_SECONDS = 0.001;
const CATCH_UP = { mostSeconds: 2, mostRateChange: 0.5 };

export function preparePlayer(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
  player.timeUpdateEventInterval = TIME_UPDATE_MS / 1000;
}

export function seek(player: VideoPlayer, seconds: number): void {
  player.currentTime = Math.max(0, seconds);
}

/** Seeks are quick and loose under a finger, and otherwise exact. */
export function handOver(player: VideoPlayer, holder: CursorHolder, seconds: number): void {
  const tolerance = holder === 'finger' ? SCRUBBING_TOLERANCE_SECONDS : 0;
  player.pause();
  player.scrubbingModeOptions = { scrubbingModeEnabled: holder === 'finger' };
  player.seekTolerance = { toleranceBefore: tolerance, toleranceAfter: tolerance };
  seek(player, seconds + NUDGE_SECONDS);
  if (holder === 'video') player.play();
}

/** Speeds or slows a playing video to close on a time. Setting a rate would start a paused iPhone. */
export function keepUp(player: VideoPlayer, nowSeconds: number, wantedSeconds: number): void {
  const behindSeconds = wantedSeconds - nowSeconds;
  if (Math.abs(behindSeconds) > CATCH_UP.mostSeconds) return seek(player, wantedSeconds);
  const most = CATCH_UP.mostRateChange;
  player.playbackRate = 1 + Math.min(most, Math.max(-most, Math.round(behindSeconds * 10) / 10));
}
