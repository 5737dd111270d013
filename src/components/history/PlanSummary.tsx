import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import type { HistoryPlan } from '../../domain/history/plan';
import type { Sheet } from '../../domain/history/sheet';
import { Button, Card, Column, Remark, Row, Stat, Text } from '../ui';

interface PlanSummaryProps {
  sheet: Sheet;
  plan: HistoryPlan;
  onConfirm(): void;
}

export function PlanSummary({ sheet, plan, onConfirm }: PlanSummaryProps): ReactElement {
  const language = useLanguage();
  const { history } = useStrings();
  const newEventCount = plan.days.filter(({ event }) => event.isNew).length;
  const figure = (count: number): string => count.toLocaleString(language);

  return (
    <Card>
      <Column gap="base">
        <Row wraps>
          <Stat
            size="large"
            color="brandInk"
            value={figure(plan.newLapCount)}
            label={history.newLaps}
          />
          <Stat size="large" value={figure(newEventCount)} label={history.newEvents} />
          <Stat size="large" value={figure(plan.knownLapCount)} label={history.knownLaps} />
        </Row>
        {sheet.uncountedLaps > 0 && (
          <Remark icon="remove-circle-outline" text={history.uncounted(sheet.uncountedLaps)} />
        )}
        {sheet.ignoredHeadings.length > 0 && (
          <Remark icon="eye-off-outline" text={history.ignoredColumns(sheet.ignoredHeadings)} />
        )}
        {plan.newLapCount > 0 ? (
          <Button label={history.confirm(plan.newLapCount)} onPress={onConfirm} />
        ) : (
          <Text variant="strong">{history.nothingNew}</Text>
        )}
      </Column>
    </Card>
  );
}
