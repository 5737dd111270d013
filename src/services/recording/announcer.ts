import type { Device } from '../../device/Device';
import type { Notice, NoticeText } from '../../device/recording';
import type { LiveRecording, PromptKind } from '../../domain/liveRecording';
import type { Preferences } from '../preferences';

const NOTICE_KINDS = {
  'recording-lap': 'ongoing',
  'recording-prompt': 'prompt',
  'recording-problem': 'prompt',
} satisfies Record<string, Notice['kind']>;

type NoticeId = keyof typeof NOTICE_KINDS;

/** Tells a driver who isn't looking at the screen, by notification and by voice. */
interface Announcer {
  announceChange(before: LiveRecording | null, now: LiveRecording): Promise<void>;
  prompt(kind: PromptKind): Promise<void>;
  clear(): Promise<void>;
}

export function createAnnouncer(
  { notifications, speech }: Pick<Device, 'notifications' | 'speech'>,
  preferences: Preferences,
): Announcer {
  // Notifications may be denied, and recording works without them.
  function show(id: NoticeId, text: NoticeText): Promise<void> {
    const kind = NOTICE_KINDS[id];
    const channelName = preferences.strings().recording.channels[kind];
    return notifications.show({ id, kind, channelName, ...text }).catch(() => undefined);
  }

  function dismiss(id: NoticeId): Promise<void> {
    return notifications.dismiss(id).catch(() => undefined);
  }

  function speakLastLap({ lastLap, bestLap }: LiveRecording): void {
    const { speaksLapTimes, hidesTimes } = preferences.store.getState();
    if (!speaksLapTimes || hidesTimes || !lastLap || lastLap.invalidReason) return;
    const { spoken } = preferences.strings().recording;
    const tenths = Math.round(lastLap.timeMs / 100);
    const time = spoken.time(Math.floor(tenths / 600), ((tenths % 600) / 10).toFixed(1));
    const isNewBest = lastLap === bestLap && lastLap.number > 1;
    speech.say(isNewBest ? spoken.best(time) : time, spoken.languageCode);
  }

  return {
    async announceChange(before, now) {
      const { lapNotice, saveProblems } = preferences.strings().recording;
      if (before && now.lapNumber > before.lapNumber) speakLastLap(now);
      if (now.lapNumber !== before?.lapNumber || now.placeName !== before.placeName) {
        await show('recording-lap', { title: lapNotice(now.lapNumber), body: now.placeName });
      }
      if (now.saveProblem && !before?.saveProblem) {
        await show('recording-problem', saveProblems[now.saveProblem]);
      }
      if (before?.saveProblem && !now.saveProblem) await dismiss('recording-problem');
      if (before?.prompt && !now.prompt) await dismiss('recording-prompt');
    },
    prompt: (kind) => show('recording-prompt', preferences.strings().recording.prompts[kind]),
    async clear() {
      await Promise.all((Object.keys(NOTICE_KINDS) as NoticeId[]).map(dismiss));
    },
  };
}
