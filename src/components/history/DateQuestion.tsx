import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { DateOrder, Sheet } from '../../domain/history/sheet';
import { isAmbiguous } from '../../domain/history/sheetDate';
import { Card, Choices, optionsOf, Text } from '../ui';

interface DateQuestionProps {
  sheet: Sheet;
  answer: DateOrder | null;
  onAnswer(dateOrder: DateOrder): void;
}

/** Shows nothing for a sheet that settles the order of day and month itself. */
export function DateQuestion({ sheet, answer, onAnswer }: DateQuestionProps): ReactElement | null {
  const { history, common } = useStrings();
  const example = sheet.dateOrder === null && sheet.laps.find((lap) => isAmbiguous(lap.date));
  if (!example) return null;

  const { text, dayFirst, monthFirst } = example.date;
  const question = history.dateQuestion(text, example.line);
  const readings = { dayFirst: common.date(dayFirst), monthFirst: common.date(monthFirst) };
  return (
    <Card>
      <Text role="heading" variant="lead">
        {question}
      </Text>
      <Choices label={question} options={optionsOf(readings)} value={answer} onChange={onAnswer} />
      <Text variant="detail" color="inkSoft">
        {history.dateHint}
      </Text>
    </Card>
  );
}
