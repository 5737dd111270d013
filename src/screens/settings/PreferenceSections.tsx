import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { optionsOf, RowGroup, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { User } from '../../domain/rows';
import { PRESSURE_UNITS, SPEED_UNITS } from '../../domain/units';
import { usePhoneSettings } from '../../hooks/settings/useSettings';

const SPEEDS = { metric: SPEED_UNITS.metric.symbol, imperial: SPEED_UNITS.imperial.symbol };
const PRESSURES = { psi: PRESSURE_UNITS.psi.symbol, bar: PRESSURE_UNITS.bar.symbol };

interface UnitsSectionProps {
  driver: User;
  onChange(changes: Partial<User>): void;
}

export function UnitsSection({ driver, onChange }: UnitsSectionProps): ReactElement {
  const { settings } = useStrings();
  return (
    <Section title={settings.units}>
      <RowGroup>
        <ChoiceRow
          label={settings.speed}
          options={optionsOf(SPEEDS)}
          value={driver.units}
          onChange={(units) => onChange({ units })}
        />
        <ChoiceRow
          label={settings.pressure}
          options={optionsOf(PRESSURES)}
          value={driver.pressureUnit}
          onChange={(pressureUnit) => onChange({ pressureUnit })}
        />
      </RowGroup>
    </Section>
  );
}

export function DisplaySection(): ReactElement {
  const { settings } = useStrings();
  const phone = usePhoneSettings();
  return (
    <Section title={settings.display}>
      <RowGroup>
        <ChoiceRow
          label={settings.theme}
          options={optionsOf(settings.themes)}
          value={phone.theme}
          onChange={(theme) => phone.change({ theme })}
        />
        <ChoiceRow
          label={settings.language}
          options={optionsOf(settings.languages)}
          value={phone.language}
          onChange={(language) => phone.change({ language })}
        />
      </RowGroup>
    </Section>
  );
}
