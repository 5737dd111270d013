import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Column } from './Stacks';
import { Stat } from './Stat';

interface JobProgressProps {
  label: string;
  fraction: number;
  onCancel(): void;
}

export function JobProgress({ label, fraction, onCancel }: JobProgressProps): ReactElement {
  const { common } = useStrings();
  return (
    <Card>
      <Column gap="base">
        <Stat size="hero" value={`${Math.floor(fraction * 100)}%`} label={label} />
        <ProgressBar fraction={fraction} label={label} />
        <Button variant="secondary" label={common.cancel} onPress={onCancel} />
      </Column>
    </Card>
  );
}
