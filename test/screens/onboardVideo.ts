import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { listLaps } from '../../src/services/logbook/laps';
import type { TestPhone } from '../phone/testPhone';
import { withFrames } from './scrubbing';

const GLIDE_MS = 250;

/** Adds files "chapter-1", "chapter-2"…, each by its start and end in seconds from lap 1's start. */
export async function givenVideo(
  phone: TestPhone,
  sessionId: string,
  chapters: [number, number][],
) {
  const { database, device } = phone;
  const [, firstLap] = await listLaps(database, sessionId);
  await database.write(async ({ query, userId }) => {
    for (const [position, [fromSeconds, toSeconds]] of chapters.entries()) {
      const name = `chapter-${position + 1}`;
      const address = await device.videos.keep({ name, uri: `${sessionId}/${name}` }, userId);
      const startMs = firstLap!.startMs! + fromSeconds * 1000;
      const durationMs = (toSeconds - fromSeconds) * 1000;
      const chapter = { sessionId, position, name, address, startMs, durationMs };
      await query.insertInto('sessionVideos').values(chapter).execute();
    }
  });
}

/** The players that the app opens, of expo-video's test double. Time moves only when told to. */
export function watchVideoPlayers() {
  const paused = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'pause');
  const of = (file: string) => {
    const players = paused.mock.contexts as (VideoPlayer & { source: { uri: string } })[];
    return players.findLast((player) => player.source.uri.includes(file))!;
  };
  const notLive = { currentLiveTimestamp: null, currentOffsetFromLive: null, bufferedPosition: 0 };

  return {
    of,
    reach: (file: string, currentTime: number) =>
      withFrames(() => of(file).emit('timeUpdate', { ...notLive, currentTime }), GLIDE_MS),
    finish: (file: string) => withFrames(() => of(file).emit('playToEnd')),
  };
}
