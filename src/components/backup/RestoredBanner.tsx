import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { Restored } from '../../domain/backup/archive';
import { Banner } from '../ui';
import { ContentsStats } from './ContentsStats';

export function RestoredBanner({ restored }: { restored: Restored }): ReactElement {
  const { restore } = useStrings().backup;
  if (restored.rows + restored.traces === 0) {
    return <Banner tone="info" title={restore.nothingNew} message={restore.nothingNewMessage} />;
  }
  if (restored.events + restored.sessions + restored.traces === 0) {
    return <Banner tone="success" title={restore.done} />;
  }
  return (
    <Banner tone="success" title={restore.done} message={restore.doneMessage}>
      <ContentsStats contents={restored} />
    </Banner>
  );
}
