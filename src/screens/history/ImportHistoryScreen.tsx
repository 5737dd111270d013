import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { DateQuestion } from '../../components/history/DateQuestion';
import { PlanLists } from '../../components/history/PlanLists';
import { PlanSummary } from '../../components/history/PlanSummary';
import { SheetGuide } from '../../components/history/SheetGuide';
import { UnreadableRows } from '../../components/history/UnreadableRows';
import { Banner, Button, EmptyState, JobProgress, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useHistoryImport, type HistoryImport } from '../../hooks/history/useHistoryImport';

function CurrentStep({ step, chooseFile, chooseDateOrder, save }: HistoryImport): ReactElement {
  const router = useRouter();
  const { history } = useStrings();
  const chooseAnother = (
    <Button variant="quiet" label={history.chooseAnother} onPress={chooseFile} />
  );

  if (step.name === 'choose') return <SheetGuide onChoose={chooseFile} />;
  if (step.name === 'done') {
    return (
      <EmptyState
        icon="checkmark-done"
        title={history.done(step.lapCount)}
        message={history.doneMessage}
      >
        <Button label={history.seeTracks} onPress={() => router.dismissTo('/tracks')} />
        {chooseAnother}
      </EmptyState>
    );
  }

  const { sheet } = step;
  return (
    <>
      <DateQuestion
        sheet={sheet}
        answer={step.name === 'preview' ? step.dateOrder : null}
        onAnswer={(dateOrder) => chooseDateOrder(sheet, dateOrder)}
      />
      {step.name === 'preview' && (
        <>
          <PlanSummary
            sheet={sheet}
            plan={step.plan}
            onConfirm={() => save(sheet, step.dateOrder)}
          />
          <UnreadableRows rows={sheet.unreadable} />
          <PlanLists plan={step.plan} />
        </>
      )}
      {chooseAnother}
    </>
  );
}

export function ImportHistoryScreen(): ReactElement {
  const { history } = useStrings();
  const historyImport = useHistoryImport();
  const { running, failure } = historyImport;

  return (
    <Screen>
      <Stack.Screen options={{ title: history.title }} />
      {failure && <Banner tone="error" {...failure} />}
      {running ? <JobProgress {...running} /> : <CurrentStep {...historyImport} />}
    </Screen>
  );
}
