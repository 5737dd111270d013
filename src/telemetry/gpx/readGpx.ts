import { SaxesParser } from 'saxes';
import type { ByteSource } from '../../domain/byteSource';
import type { GeoPoint } from '../../domain/geo';
import type { TimingLine } from '../../domain/laps/timingLine';
import type { Checkpoint } from '../../domain/longJob';
import { TraceBuilder } from '../../domain/traces/TraceBuilder';
import { buildOrRefuse, loggerRecording } from '../logs/loggerRecording';
import { readChunks } from '../logs/readText';
import { parseIsoMs } from '../logs/timeOfDay';
import type { Recording } from '../recording';

const START_NAME = /^start(\W*finish)?$/i;
const ENDING_LENGTH = 1024;
/** Every value read here is plain ASCII. A stray ampersand would swallow the rest of the file. */
const NEEDLESS = /&|[^\s!-~]+/g;

/** Carries on past broken markup, without the cost of an `Error` for each garbled byte. */
class ForgivingParser extends SaxesParser {
  override fail(): this {
    return this;
  }
}

export async function readGpx(file: ByteSource, checkpoint: Checkpoint): Promise<Recording> {
  const builder = new TraceBuilder();
  let gate: TimingLine | null = null;
  const parser = pointParser((kind, { lat, lon }, children) => {
    if (kind === 'trkpt') {
      const timeMs = parseUtcMs(children.get('time') ?? '');
      builder.add({ timeMs, lat, lon, speedMps: parseFloat(children.get('speed') ?? '') });
    } else if (START_NAME.test(children.get('name') ?? '')) {
      gate = { kind: 'centre', centre: { lat, lon } };
    }
  });

  let ending = '';
  await readChunks(file, checkpoint, (text) => {
    parser.write(text.replace(NEEDLESS, ''));
    ending = (ending + text).slice(-ENDING_LENGTH);
  });

  const built = buildOrRefuse(builder);
  const isCutOff = !/<\/(\w+:)?gpx\s*>/.test(ending);
  return loggerRecording(built, { format: 'gpx', startedAtMs: built.firstFixMs, gate, isCutOff });
}

/** Reports each point with the text of the elements inside it, by their names without a prefix. */
function pointParser(
  onPoint: (kind: 'trkpt' | 'wpt', point: GeoPoint, children: Map<string, string>) => void,
): SaxesParser {
  const parser = new ForgivingParser();
  const children = new Map<string, string>();
  let text = '';
  parser.on('opentag', ({ attributes }) => {
    if ('lat' in attributes) children.clear();
    text = '';
  });
  parser.on('text', (content) => (text = content));
  parser.on('cdata', (content) => (text = content));
  parser.on('closetag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (localName === 'trkpt' || localName === 'wpt') {
      const point = { lat: Number(attributes.lat || NaN), lon: Number(attributes.lon || NaN) };
      onPoint(localName, point, children);
    } else if (!children.has(localName)) children.set(localName, text.trim());
  });
  return parser;
}

/** GPX times are UTC even where the writer leaves the `Z` out. */
function parseUtcMs(time: string): number {
  if (time[10] !== 'T') return NaN;
  const hasZone = time.endsWith('Z') || /[+-]\d\d:?\d\d$/.test(time);
  return parseIsoMs(hasZone ? time : `${time}Z`);
}
