import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { timedLapsOf } from '../../domain/laps/lap';
import { givesLaps } from '../../domain/laps/layoutFit';
import type { LineChoice, LinePlan, LineSetting } from '../../domain/laps/linePlan';
import type { UnitSystem } from '../../domain/units';
import type { Strings } from '../../i18n';
import { LinePicker } from '../map/LinePicker';
import { Banner, Button, Choices, Column, optionsOf, Text } from '../ui';

interface LineEditorProps {
  setting: LineSetting;
  choice: LineChoice;
  plan: LinePlan;
  /** The layout's other sessions that have a trace on this phone. */
  otherSessionCount: number;
  /** Whether to ask whom the line is for. */
  asksScope: boolean;
  units: UnitSystem;
  isGridOnly: boolean;
  onChange(choice: LineChoice): void;
}

function effectOf({ plan, otherSessionCount }: LineEditorProps, { importing }: Strings): string {
  if (plan.movesLayoutLine) return importing.line.savedToLayout(otherSessionCount);
  return plan.isLayoutsLine ? importing.line.isLayouts : importing.line.sessionOnly;
}

/** The start/finish line on a trace, and what saving it will do to the layout. */
export function LineEditor(props: LineEditorProps): ReactElement {
  const { setting, choice, plan, onChange } = props;
  const strings = useStrings();
  const words = strings.importing.line;

  return (
    <Column>
      <LinePicker
        trace={setting.trace}
        line={plan.line}
        units={props.units}
        isGridOnly={props.isGridOnly}
        onChange={(ownLine) => onChange({ ...choice, ownLine })}
      />
      {givesLaps(setting.fit) && !plan.isLayoutsLine && (
        <Button
          variant="quiet"
          size="small"
          icon="arrow-undo"
          label={words.useLayouts}
          onPress={() => onChange({ ownLine: null, scope: 'session' })}
        />
      )}
      {plan.hasScope && props.asksScope && (
        <Choices
          label={words.scope}
          options={optionsOf(words.scopes)}
          value={choice.scope}
          onChange={(scope) => onChange({ ...choice, scope })}
        />
      )}
      {timedLapsOf(plan.laps).length === 0 ? (
        <Banner tone="caution" title={words.noLapsTitle} message={words.noLapsMessage} />
      ) : (
        <Text variant="detail" color="inkSoft">
          {effectOf(props, strings)}
        </Text>
      )}
    </Column>
  );
}
