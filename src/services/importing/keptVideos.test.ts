import { beforeEach, describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf, restore } from '../../../test/logbook/archives';
import { importFiles } from '../../../test/logbook/importing';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { fileOf } from '../../../test/telemetry/byteSources';
import { goProChapters } from '../../../test/video/goPro';
import type { ByteSource } from '../../domain/byteSource';
import { deleteSession } from '../logbook/deleting';
import { listLaps } from '../logbook/laps';
import {
  clearUnusedVideos,
  listChapters,
  removeVideo,
  spareVideosDuringReview,
} from './keptVideos';
import { relinkVideo } from './relinkVideo';

function filmed(lapSeconds: number[]) {
  const chapters = goProChapters(driveLaps(lapSeconds, { rateHz: 10 }), { chapterSeconds: 150 });
  return chapters.map((bytes, index) => fileOf(bytes, `GX0${index + 1}0001.MP4`));
}

const [first, second] = filmed([90, 91]) as [ByteSource, ByteSource];
let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

const chaptersOf = (id: string) => listChapters(phone.database, phone.device.videos, id);
const statesOf = async (id: string) => (await chaptersOf(id)).map((chapter) => chapter.state);

async function copiesLeft() {
  await clearUnusedVideos(phone.database, phone.device.videos);
  return phone.device.videos.kept.size;
}

it('lists the chapters in playing order, however they were picked', async () => {
  const id = await importFiles(phone, [second, first]);

  expect(await chaptersOf(id)).toMatchObject([
    { name: 'GX010001.MP4', state: 'playable' },
    { name: 'GX020001.MP4', state: 'playable' },
  ]);
});

it('keeps no video when the driver wants laps only', async () => {
  const id = await importFiles(phone, [first], { keepsVideo: false });

  expect([await statesOf(id), phone.device.videos.kept.size]).toEqual([['removed'], 0]);
});

it('says that a video whose file has gone is missing', async () => {
  const id = await importFiles(phone, [first]);

  phone.device.videos.kept.clear();

  expect(await statesOf(id)).toEqual(['missing']);
});

it('frees a removed video and keeps its laps', async () => {
  const id = await importFiles(phone, [first, second]);
  const laps = await listLaps(phone.database, id);

  await phone.database.write((tx) => removeVideo(tx, id));

  expect([await copiesLeft(), await listLaps(phone.database, id)]).toEqual([0, laps]);
});

it('frees the video of a deleted session and no other', async () => {
  const id = await importFiles(phone, [first]);
  await importFiles(phone, [second]);

  await phone.database.write((tx) => deleteSession(tx, id));

  expect(await copiesLeft()).toBe(1);
});

describe('the copy that a failed Confirm leaves', () => {
  let endReview: () => Promise<void>;

  beforeEach(async () => {
    endReview = spareVideosDuringReview(phone.database, phone.device.videos);
    await phone.device.videos.keep({ uri: 'picked', name: first.name }, phone.database.userId);
  });

  it('stays for another try', async () => {
    expect(await copiesLeft()).toBe(1);
  });

  it('is freed once the driver gives up', async () => {
    await endReview();

    expect(phone.device.videos.kept.size).toBe(0);
  });
});

describe('relinking', () => {
  let id: string;

  beforeEach(async () => {
    id = await importFiles(phone, [first, second]);
    await phone.database.write((tx) => removeVideo(tx, id));
  });

  function relink(...files: ByteSource[]) {
    phone.device.files.willPick(...files);
    return relinkVideo(phone.database, phone.device, id);
  }

  it('takes the same chapters again', async () => {
    expect(await relink(second, first)).toBe('relinked');
    expect(await statesOf(id)).toEqual(['playable', 'playable']);
  });

  it('works on a new phone, after a restore', async () => {
    const archive = await archiveOf(phone.database);
    phone = await offlinePhone();
    await restore(phone.database, archive);

    await relink(first, second);

    expect(await statesOf(id)).toEqual(['playable', 'playable']);
  });

  it('puts one renamed chapter in its own place', async () => {
    await relink({ ...second, name: 'best lap.mp4' });

    expect(await statesOf(id)).toEqual(['removed', 'playable']);
  });

  it('refuses an equally long chapter of another run, and keeps no copy', async () => {
    expect(await relink(filmed([96, 95])[0]!)).toBe('otherRecording');
    expect([await copiesLeft(), phone.device.files.copies.size]).toEqual([0, 0]);
  });

  it('refuses a file that is no recording', async () => {
    expect(await relink(fileOf('Tyres, fuel, helmet'))).toBe('otherRecording');
  });

  it('does nothing when the driver closes the picker', async () => {
    expect(await relink()).toBe('cancelled');
  });
});
