import { memo, type ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { lapTimesOf, type SheetLine } from '../../domain/text/readLapSheet';
import { Banner, Column, Text } from '../ui';

function SkippedLine({ line }: { line: SheetLine }): ReactElement | null {
  const { typedLaps } = useStrings();
  if (line.kind === 'lap') return null;
  return (
    <Column gap="none">
      <Text variant="figureSmall" numberOfLines={1}>
        {line.text}
      </Text>
      <Text variant="caption" color="inkSoft">
        {typedLaps.line(line.lineNumber, typedLaps.problems[line.kind])}
      </Text>
    </Column>
  );
}

/** What was read from the typed lines, and which of them couldn't be. */
export const LapSheetPreview = memo(function LapSheetPreview({
  lines,
}: {
  lines: readonly SheetLine[];
}): ReactElement {
  const { typedLaps } = useStrings();
  const lapTimesMs = lapTimesOf(lines);
  const headings = lines.filter(({ kind }) => kind === 'heading');
  const unread = lines.filter(({ kind }) => kind === 'noTime' || kind === 'severalTimes');

  return (
    <>
      {unread.length > 0 && (
        <Banner tone="caution" title={typedLaps.leftOut(unread.length)}>
          {unread.map((line) => (
            <SkippedLine key={line.lineNumber} line={line} />
          ))}
        </Banner>
      )}
      {lines.length > unread.length && (
        <Banner
          tone={lapTimesMs.length > 0 ? 'success' : 'info'}
          title={typedLaps.read(lapTimesMs.length)}
        >
          <Text variant="figure">{lapTimesMs.map(formatLapTime).join('  ')}</Text>
          {headings.map((line) => (
            <SkippedLine key={line.lineNumber} line={line} />
          ))}
        </Banner>
      )}
    </>
  );
});
