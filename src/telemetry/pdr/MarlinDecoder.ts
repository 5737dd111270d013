import { CHANNEL_NUMBER_MASK, type MarlinChannel } from './marlinHeader';
import { LATEST_TICKS, TICKS_PER_MS } from './pdrRecording';
import { Series } from './Series';

// A record's kind is in its top two bits.
const FULL_RECORD = 0b11;
const DIFFERENCE_RECORD = 0b01;
const END_OF_SAMPLE = 0xff;
const WRAP_TICKS = 2 ** 32;
const LONGEST_LAG_TICKS = 200_000 * TICKS_PER_MS;

interface CollectedChannel extends MarlinChannel {
  raw: number;
  series: Series;
}

/** Some recorders write only the low half of the time, which wraps every 429 seconds. */
function readTicks(sample: DataView, fullAt: number, sampleTicks: number): number {
  const high = sample.getUint32(fullAt + 8);
  const low = sample.getUint32(fullAt + 12);
  if (high !== 0 || sampleTicks - low <= LONGEST_LAG_TICKS) return high * WRAP_TICKS + low;
  return low + Math.round((sampleTicks - low) / WRAP_TICKS) * WRAP_TICKS;
}

/** Follows Marlin's records. A difference record builds on earlier ones, even in other samples. */
export class MarlinDecoder {
  private readonly channels = new Map<number, MarlinChannel>();
  private readonly collected = new Map<number, CollectedChannel>();
  private channelNumber = 0;
  private ticks = 0;

  constructor(channels: readonly MarlinChannel[]) {
    for (const channel of channels) this.channels.set(channel.number, channel);
  }

  /** The series that will receive a channel's SI values. Null if the car has no such channel. */
  collect(name: string): Series | null {
    const channel = [...this.channels.values()].find((candidate) => candidate.name === name);
    if (!channel) return null;
    const series = new Series();
    this.collected.set(channel.number, { ...channel, raw: channel.initialRaw, series });
    return series;
  }

  /** After a lost sample, differences would give wrong times and places until a full record. */
  forget(): void {
    this.channelNumber = NaN;
    this.ticks = NaN;
    for (const channel of this.collected.values()) channel.raw = NaN;
  }

  /** Few records are of a collected channel, so a full record's time is read only when needed. */
  decode(sample: DataView, sampleMs: number): void {
    const { collected } = this;
    const end = sample.byteLength;
    let { channelNumber } = this;
    let lastFullAt: number | null = null;
    let ticksSince = 0;
    const ticksOf = (fullAt: number | null): number =>
      fullAt === null ? this.ticks : readTicks(sample, fullAt, sampleMs * TICKS_PER_MS);

    for (let at = 0; at + 8 <= end; at += 8) {
      const head = sample.getInt32(at);
      const kind = head >>> 30;
      let channel: CollectedChannel | undefined;
      if (kind === FULL_RECORD) {
        if (head >>> 24 === END_OF_SAMPLE || at + 16 > end) break;
        channelNumber = head & CHANNEL_NUMBER_MASK;
        channel = collected.get(channelNumber);
        if (channel) channel.raw = sample.getInt32(at + 4);
        lastFullAt = at;
        ticksSince = 0;
        at += 8;
      } else if (kind === DIFFERENCE_RECORD) {
        // Bits 29–24 are a signed step in channel, and bits 23–0 a signed step in value.
        channelNumber += (head << 2) >> 26;
        channel = collected.get(channelNumber);
        if (channel) channel.raw += (head << 8) >> 8;
        ticksSince += sample.getUint32(at + 4);
      }
      if (!channel) continue;
      const ticks = ticksOf(lastFullAt) + ticksSince;
      if (ticks <= LATEST_TICKS) {
        channel.series.add(ticks / TICKS_PER_MS, channel.raw * channel.scale + channel.offset);
      }
    }
    this.channelNumber = channelNumber;
    this.ticks = ticksOf(lastFullAt) + ticksSince;
  }
}
