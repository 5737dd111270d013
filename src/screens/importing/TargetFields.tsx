import type { ReactElement } from 'react';
import { FormDate, FormSelect } from '../../components/forms';
import { carOptions, eventOptions, placeOptions } from '../../components/logbook/options';
import { PlaceNameFields } from '../../components/logbook/PlaceNameFields';
import { Column } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { ImportReview } from '../../hooks/importing/useImportReview';
import type { Strings } from '../../i18n';
import type { ImportDraft } from '../../services/importing/prepareImport';

interface TargetFieldsProps {
  draft: ImportDraft;
  review: Pick<ImportReview, 'control' | 'values' | 'date'>;
}

function dateHint({ draft, review }: TargetFieldsProps, strings: Strings): string | undefined {
  const { target } = strings.importing;
  const fileDate = draft.file.date;
  if (fileDate === null) return target.undated;
  return fileDate === review.date ? undefined : target.dated(strings.common.date(fileDate));
}

function NewEventFields(props: TargetFieldsProps): ReactElement {
  const { control, values } = props.review;
  const strings = useStrings();
  const { event } = strings.logbook;
  const places = placeOptions(props.draft.places);
  const cars = carOptions(props.draft.cars);

  return (
    <>
      {places.length > 0 && (
        <FormSelect
          control={control}
          name="layoutId"
          label={event.place}
          options={[{ value: null, label: strings.importing.target.newPlace }, ...places]}
        />
      )}
      {values.layoutId === null && <PlaceNameFields control={control} />}
      <FormDate control={control} name="date" label={event.date} hint={dateHint(props, strings)} />
      {cars.length > 0 && (
        <FormSelect
          control={control}
          name="carId"
          label={event.car}
          options={[...cars, { value: null, label: strings.common.noCar }]}
        />
      )}
    </>
  );
}

/** The event that an import goes into: one in the logbook, or one made on the spot. */
export function TargetFields(props: TargetFieldsProps): ReactElement {
  const strings = useStrings();
  const { target } = strings.importing;
  const isNewEvent = props.review.values.eventId === null;
  const events = eventOptions(props.draft.events, strings);

  return (
    <Column gap="base">
      {events.length > 0 && (
        <FormSelect
          control={props.review.control}
          name="eventId"
          label={target.event}
          hint={isNewEvent ? undefined : dateHint(props, strings)}
          options={[{ value: null, label: strings.logbook.event.newTitle }, ...events]}
        />
      )}
      {isNewEvent && <NewEventFields {...props} />}
    </Column>
  );
}
