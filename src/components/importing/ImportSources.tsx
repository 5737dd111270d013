import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { ListRow, RowGroup } from '../ui';

/** What can be imported. */
export function ImportSources(): ReactElement {
  const { sources } = useStrings().importing;
  return (
    <RowGroup>
      <ListRow icon="videocam-outline" {...sources.actionCam} />
      <ListRow icon="car-sport-outline" {...sources.videoRecorder} />
      <ListRow icon="speedometer-outline" {...sources.gpsLogger} />
    </RowGroup>
  );
}
