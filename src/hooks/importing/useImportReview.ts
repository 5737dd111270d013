import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import type { Counted } from '../../domain/importing/sameRun';
import {
  planLine,
  type LineChoice,
  type LinePlan,
  type LineSetting,
} from '../../domain/laps/linePlan';
import type { SessionSummary } from '../../domain/summaries';
import { findSameRunOn } from '../../services/importing/findSameRun';
import { lineSettingOf, type ImportDraft } from '../../services/importing/prepareImport';
import {
  saveImport,
  suggestedDecision,
  type ImportDecision,
} from '../../services/importing/saveImport';
import type { Place } from '../../services/logbook/places';
import { listTracedSessionIds } from '../../services/logbook/traces';
import { useEditor } from '../forms/useEditor';
import { useLongSave, type LongSave } from '../timing/useLongSave';
import { useLogbookQuery } from '../useLogbookQuery';
import { importForm, resolveTarget } from './importForm';

interface Consequences {
  place: Place | null;
  date: string;
  setting: LineSetting;
  plan: LinePlan;
  otherSessionCount: number;
  /** The sessions that seem to hold the file's run. */
  rivals: SessionSummary[];
  /** True while those are looked for on a new date. */
  isChecking: boolean;
}

/** What saving a draft would come to, as the form now stands. */
function useConsequences(draft: ImportDraft, values: ImportDecision): Consequences {
  const database = useDatabase();
  const { place, date } = resolveTarget(draft, values);
  const setting = useMemo(() => lineSettingOf(draft, place), [draft, place]);
  const plan = useMemo(() => planLine(setting, values.line), [setting, values.line]);
  const others = useLogbookQuery(['tracedSessionIds', place?.id], async (reader) =>
    place ? listTracedSessionIds(reader, place.id) : [],
  );
  const sameRun = useQuery({
    queryKey: ['sameRun', draft.picked, date],
    queryFn: () => findSameRunOn(database, draft.file, date),
    enabled: date !== draft.file.date,
  });
  const { rivals } = sameRun.data ?? draft.sameRun;
  const otherSessionCount = others.data?.length ?? 0;
  return { place, date, setting, plan, otherSessionCount, rivals, isChecking: sameRun.isLoading };
}

export interface ImportReview extends Consequences {
  control: Control<ImportDecision, unknown, ImportDecision>;
  values: ImportDecision;
  chooseLine(choice: LineChoice): void;
  setCounted(counted: Counted): void;
  setKeepsVideo(keepsVideo: boolean): void;
  hasErrors: boolean;
  isSaving: boolean;
  saving: LongSave;
  submit(): Promise<void>;
}

/** What the driver can change about a draft, and Confirm. */
export function useImportReview(draft: ImportDraft): ImportReview {
  const router = useRouter();
  const { videos } = useServices().device;
  const saving = useLongSave();
  const { form, isSaving, submit } = useEditor({
    schema: importForm(useStrings()),
    initial: suggestedDecision(draft),
    save: (tx, decision) =>
      saving.run((options) => saveImport(tx, videos, draft, decision, options)),
    afterSave: (sessionId) => router.replace(`/session/${sessionId}`),
  });
  const { control, setValue, formState } = form;
  const line = useController({ control, name: 'line' }).field;
  // The field's own value changes only with the line, so typing a name cuts no laps.
  const values = { ...useWatch({ control }), line: line.value } as ImportDecision;
  const isEventChosen = ![draft.target.eventId, draft.eventIdIfNewRun].includes(values.eventId);

  function setCounted(counted: Counted): void {
    setValue('counted', counted);
    if (isEventChosen) return;
    setValue('eventId', counted === 'both' ? draft.eventIdIfNewRun : draft.target.eventId);
  }

  return {
    ...useConsequences(draft, values),
    control,
    values,
    chooseLine: line.onChange,
    setCounted,
    setKeepsVideo: (keepsVideo) => setValue('keepsVideo', keepsVideo),
    hasErrors: Object.keys(formState.errors).length > 0,
    isSaving,
    saving,
    submit,
  };
}
