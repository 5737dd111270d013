import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { LONGEST_STEP_MS } from '../../domain/traces/survey';
import type { Chapter, Recording } from '../../telemetry/recording';
import { Banner } from '../ui';

function lacksChapter(chapters: readonly Chapter[]): boolean {
  return chapters.slice(1).some((chapter, i) => {
    return chapter.startMs - chapters[i]!.startMs - chapters[i]!.durationMs > LONGEST_STEP_MS;
  });
}

interface FileNoticesProps {
  recording: Recording;
  fileCount: number;
}

/** What was wrong with files that gave a trace all the same. */
export function FileNotices({ recording, fileCount }: FileNoticesProps): ReactElement {
  const { notices } = useStrings().importing;
  const { source, chapters, skippedRows, isCutOff } = recording;
  const hasUnplayable = source !== 'gpsLogger' && chapters.length < fileCount;
  return (
    <>
      {isCutOff && <Banner tone="caution" {...notices.cutOff} />}
      {lacksChapter(chapters) && <Banner tone="caution" {...notices.missingChapter} />}
      {hasUnplayable && <Banner tone="info" {...notices.unplayable} />}
      {skippedRows > 0 && (
        <Banner
          tone="info"
          title={notices.skipped.title(skippedRows)}
          message={notices.skipped.message}
        />
      )}
    </>
  );
}
