import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Banner, Button, Row } from '../ui';

interface MissingVideoProps {
  names: readonly string[];
  onRelink(): void;
  onRemove(): void;
}

export function MissingVideo({ names, onRelink, onRemove }: MissingVideoProps): ReactElement {
  const { video } = useStrings().session;
  return (
    <Banner
      tone="caution"
      title={video.missingTitle}
      message={video.missingMessage(names.join(', '))}
    >
      <Row wraps>
        <Button variant="secondary" label={video.relink} onPress={onRelink} />
        <Button variant="danger" label={video.remove} onPress={onRemove} />
      </Row>
    </Banner>
  );
}
