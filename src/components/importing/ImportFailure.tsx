import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { Banner } from '../ui';

/** Why a file gave no laps, and what to do about it. */
export function ImportFailure({ error }: { error: unknown }): ReactElement {
  const { refusals, causes, unreadable } = useStrings().importing;
  if (!(error instanceof ImportRefusal)) return <Banner tone="error" {...unreadable} />;
  return <Banner tone="error" title={refusals[error.kind]} message={causes[error.reason]} />;
}
