import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import type { ByteSource } from '../../domain/byteSource';
import type { HistoryPlan } from '../../domain/history/plan';
import type { DateOrder, Sheet } from '../../domain/history/sheet';
import type { JobOptions } from '../../domain/longJob';
import { importHistory } from '../../services/history/importHistory';
import { planHistory } from '../../services/history/planHistory';
import { readSheet } from '../../services/history/readSheet';
import { withPickedDocument } from '../../services/pickedDocument';
import { useFileJob, type FileJobStatus } from '../useFileJob';

type Step =
  | { name: 'choose' }
  | { name: 'askDates'; sheet: Sheet }
  | { name: 'preview'; sheet: Sheet; dateOrder: DateOrder; plan: HistoryPlan }
  | { name: 'done'; lapCount: number };

export interface HistoryImport extends FileJobStatus {
  step: Step;
  chooseFile(): Promise<void>;
  chooseDateOrder(sheet: Sheet, dateOrder: DateOrder): Promise<void>;
  save(sheet: Sheet, dateOrder: DateOrder): Promise<void>;
}

export function useHistoryImport(): HistoryImport {
  const database = useDatabase();
  const { files, system } = useServices().device;
  const { failed, reading, saving } = useStrings().history;
  const { attempt, run, ...status } = useFileJob();
  const [step, setStep] = useState<Step>({ name: 'choose' });

  async function preview(sheet: Sheet, dateOrder: DateOrder, options: JobOptions): Promise<void> {
    const planner = { ...database, newId: system.newId };
    const plan = await planHistory(planner, { laps: sheet.laps, dateOrder }, options);
    setStep({ name: 'preview', sheet, dateOrder, plan });
  }

  function read(file: ByteSource): Promise<void> {
    setStep({ name: 'choose' });
    return run(reading, async (options) => {
      const sheet = await readSheet(file, options);
      if (sheet.dateOrder === null) return setStep({ name: 'askDates', sheet });
      await preview(sheet, sheet.dateOrder, { signal: options.signal });
    });
  }

  async function write(sheet: Sheet, dateOrder: DateOrder, options: JobOptions): Promise<void> {
    const { newLapCount } = await importHistory(database, { laps: sheet.laps, dateOrder }, options);
    setStep({ name: 'done', lapCount: newLapCount });
  }

  return {
    ...status,
    step,
    chooseFile: () => attempt(failed, () => withPickedDocument(files, read)),
    chooseDateOrder: (sheet, dateOrder) =>
      attempt(failed, () => run(reading, (options) => preview(sheet, dateOrder, options))),
    save: (sheet, dateOrder) =>
      attempt(failed, () => run(saving, (options) => write(sheet, dateOrder, options))),
  };
}
