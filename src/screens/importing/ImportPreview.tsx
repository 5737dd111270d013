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
import { isDoubtful } from '../../domain/laps/layoutFit';
import { placeName } from '../../domain/names';
import { useImportReview, type ImportReview } from '../../hooks/importing/useImportReview';
import { useUnits } from '../../hooks/useUnits';
import type { Strings } from '../../i18n';
import type { ImportDraft } from '../../services/importing/prepareImport';
import { TargetFields } from './TargetFields';

function isUnanswered({ rivals, values }: ImportReview): boolean {
  return rivals.length > 0 && values.counted === null;
}

/** Said again beside Confirm, since its banner or field may have scrolled out of sight. */
function problemOf(review: ImportReview, { common, importing }: Strings): string | undefined {
  if (isUnanswered(review)) return importing.sameRun.unanswered;
  if (review.hasErrors) return common.form.hasErrors;
  return isDoubtful(review.setting.fit) ? importing.fit.doubtful : undefined;
}

interface ImportPreviewProps {
  draft: ImportDraft;
  onPickAgain(): void;
}

/** What a file holds and where it will go, for the driver to confirm. */
export function ImportPreview({ draft, onPickAgain }: ImportPreviewProps): ReactElement {
  const strings = useStrings();
  const { common, importing, logbook } = strings;
  const { units } = useUnits();
  const review = useImportReview(draft);
  const { picked, recording } = draft;
  const { values, place, setting, plan, rivals } = review;
  const laps = carryChoices([], plan.laps);
  const where = place && placeName(place.trackName, place.name);

  return (
    <>
      <Screen>
        <FileSummary fileNames={picked.map(({ name }) => name)} recording={recording} laps={laps} />
        {rivals.length > 0 && (
          <SameRunChoice rivals={rivals} counted={values.counted} onChange={review.setCounted} />
        )}
        {where !== null && <FitWarning fit={setting.fit} placeName={where} units={units} />}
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
        note={where ? importing.target.goesTo(where, common.date(review.date)) : undefined}
        problem={problemOf(review, strings)}
        isDisabled={isUnanswered(review) || review.isChecking}
        isSaving={review.isSaving}
        saving={review.saving}
        onConfirm={review.submit}
      />
    </>
  );
}
