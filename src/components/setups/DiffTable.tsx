import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { FieldDiff, SheetDiff } from '../../domain/setups/diff';
import type { PressureUnit } from '../../domain/units';
import type { Strings } from '../../i18n';
import { fontFamily, space } from '../../theme';
import { Column, Icon, Row, RowGroup, Section, Text } from '../ui';

function DiffRow({ name, from, to, isChanged, change }: FieldDiff): ReactElement {
  const { colors } = useTheme();
  const { common, setups } = useStrings();
  const { changedField, sameField, unset } = setups.compare;
  const spoken = isChanged
    ? changedField(name, from || unset, to || unset)
    : sameField(name, to || unset);

  return (
    <Row
      accessible
      role="group"
      aria-label={spoken}
      wraps
      style={[styles.row, isChanged && { backgroundColor: colors.raised }]}
    >
      <Text
        variant={isChanged ? 'label' : 'detail'}
        color={isChanged ? 'ink' : 'inkSoft'}
        style={styles.name}
      >
        {name}
      </Text>
      <Row style={styles.shrinks}>
        {isChanged && (
          <>
            <Text variant="figureSmall" style={styles.shrinks}>
              {from || common.none}
            </Text>
            <Icon name="arrow-forward" size={16} color="brandInk" />
          </>
        )}
        <Column gap="none" style={styles.after}>
          <Text
            variant="figureSmall"
            color={isChanged ? 'brandInk' : 'inkSoft'}
            style={[styles.end, isChanged && styles.bold]}
          >
            {to || common.none}
          </Text>
          {change && (
            <Text variant="caption" color="inkSoft" style={styles.end}>
              {change}
            </Text>
          )}
        </Column>
      </Row>
    </Row>
  );
}

function namedFields({ setups }: Strings, diff: SheetDiff, pressure: PressureUnit): FieldDiff[] {
  const { clicks } = setups;
  const units = {
    cold: pressure,
    hot: pressure,
    camber: '°',
    toe: '°',
    caster: '°',
    bump: clicks,
    rebound: clicks,
  };
  const settings = diff.settings.map(({ name: { setting, place }, ...field }) => ({
    ...field,
    name: setups.withUnit(
      setups.field(setups.places[place], setups.settings[setting]),
      units[setting],
    ),
  }));
  const wing = diff.wing ? [{ ...diff.wing, name: setups.wing }] : [];
  return [...settings, ...wing, ...diff.extras];
}

function DiffSection({ title, fields }: { title: string; fields: FieldDiff[] }): ReactElement {
  return (
    <Section title={title}>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field, index) => (
            <DiffRow key={index} {...field} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** What changed from one sheet to the other, and below that what didn't. */
export function DiffTable({
  diff,
  pressureUnit,
}: {
  diff: SheetDiff;
  pressureUnit: PressureUnit;
}): ReactElement {
  const strings = useStrings();
  const words = strings.setups.compare;
  const fields = namedFields(strings, diff, pressureUnit);
  const changed = fields.filter((field) => field.isChanged);
  const same = fields.filter((field) => !field.isChanged);
  return (
    <>
      <DiffSection title={words.changeCount(changed.length)} fields={changed} />
      {same.length > 0 && <DiffSection title={words.unchanged} fields={same} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    alignContent: 'center',
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
  after: { flexShrink: 1, minWidth: space.screen },
  end: { textAlign: 'right' },
  bold: { fontFamily: fontFamily.boldFigures },
});
