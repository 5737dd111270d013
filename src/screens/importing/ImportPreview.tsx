import type { ReactElement } from 'react';
import { FileNotices } from '../../components/importing/FileNotices';
import { FileSummary } from '../../components/importing/FileSummary';
import { SameRunChoice } from '../../components/importing/SameRunChoice';
import { ConfirmBar } from '../../components/timing/ConfirmBar';
import { FitWarning } from '../../components/timing/FitWarning';
import { LapPreview } from '../../components/timing/LapPreview';
import { LineEditor } from '../../components/timing/LineEditor';
import { Button, RowGroup, Screen, Section, SwitchRow } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { carryChoices } from '../../domain/laps/carryChoices';
import { placeName } from '../../domain/names';
import { useImportReview } from '../../hooks/importing/useImportReview';
import { useUnits } from '../../hooks/useUnits';
import type { ImportDraft } from '../../services/importing/prepareImport';
import { TargetFields } from './TargetFields';

interface ImportPreviewProps {
  draft: ImportDraft;
  onPickAgain(): void;
}

/** What a file holds and where it will go, for the driver to confirm. */
export function ImportPreview({ draft, onPickAgain }: ImportPreviewProps): ReactElement {
  const { common, importing, logbook } = useStrings();
  const { units } = useUnits();
  const review = useImportReview(draft);
  const { picked, recording } = draft;
  const { values, place, setting, plan, rivals } = review;
  const laps = carryChoices([], plan.laps);
  const isUnanswered = rivals.length > 0 && values.counted === null;
  const fieldProblem = review.hasErrors ? common.form.hasErrors : undefined;

  return (
    <>
      <Screen>
        <FileSummary fileNames={picked.map(({ name }) => name)} recording={recording} laps={laps} />
        {rivals.length > 0 && (
          <SameRunChoice rivals={rivals} counted={values.counted} onChange={review.setCounted} />
        )}
        {place && (
          <FitWarning
            fit={setting.fit}
            placeName={placeName(place.trackName, place.name)}
            units={units}
          />
        )}
        <FileNotices recording={recording} fileCount={picked.length} />
        <Section title={logbook.line.title}>
          <LineEditor
            setting={setting}
            choice={values.line}
            plan={plan}
            otherSessionCount={review.otherSessionCount}
            asksScope={!plan.isLayoutsLine || plan.movesLayoutLine}
            units={units}
            isGridOnly
            onChange={review.chooseLine}
          />
          <LapPreview laps={laps} />
        </Section>
        <Section title={importing.target.title}>
          <TargetFields draft={draft} review={review} />
        </Section>
        {recording.chapters.length > 0 && (
          <RowGroup>
            <SwitchRow
              icon="videocam-outline"
              title={importing.video.keep}
              detail={values.keepsVideo ? importing.video.kept : importing.video.lapsOnly}
              isOn={values.keepsVideo}
              onChange={review.setKeepsVideo}
            />
          </RowGroup>
        )}
        <Button
          variant="quiet"
          label={importing.chooseAnother}
          isDisabled={review.isSaving}
          onPress={onPickAgain}
        />
      </Screen>
      <ConfirmBar
        label={importing.confirm}
        problem={isUnanswered ? importing.sameRun.unanswered : fieldProblem}
        isDisabled={isUnanswered || review.isChecking}
        isSaving={review.isSaving}
        saving={review.saving}
        onConfirm={review.submit}
      />
    </>
  );
}
