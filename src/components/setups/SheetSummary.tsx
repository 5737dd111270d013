import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { formatChange, formatSetting } from '../../domain/setups/figures';
import { settingsOf, type Corner, type Settings, type Sheet } from '../../domain/setups/sheet';
import type { PressureUnit } from '../../domain/units';
import type { Strings } from '../../i18n';
import { Card, Column, Divider, Row, Text } from '../ui';
import { CarCorners } from './CarCorners';

interface Line {
  name: string;
  /** Front and rear, or one value for the whole car. Blank where nothing is filled in. */
  values: string[];
}

function axleLinesOf({ setups, common }: Strings, settings: Settings): Line[] {
  const { camber, toe, caster, bump, rebound } = settings;
  const shown = (value: number | null, unit = ''): string =>
    value === null ? '' : formatSetting(value) + unit;
  const sides = (left: number | null, right: number | null): string =>
    left === right
      ? shown(left, '°')
      : `${shown(left) || common.none}/${shown(right, '°') || common.none}`;
  const names = setups.settings;

  return [
    {
      name: names.camber,
      values: [
        sides(camber.frontLeft, camber.frontRight),
        sides(camber.rearLeft, camber.rearRight),
      ],
    },
    { name: names.toe, values: [shown(toe.front, '°'), shown(toe.rear, '°')] },
    { name: names.caster, values: [shown(caster.front, '°'), ''] },
    { name: names.bump, values: [shown(bump.front), shown(bump.rear)] },
    { name: names.rebound, values: [shown(rebound.front), shown(rebound.rear)] },
  ].filter(({ values }) => values.some(Boolean));
}

function Lines({ lines }: { lines: Line[] }): ReactElement[] {
  const { none } = useStrings().common;
  return lines.map(({ name, values }, row) => (
    <Row key={row} accessible align="baseline">
      <Text variant="detail" color="inkSoft" numberOfLines={4} style={styles.name}>
        {name}
      </Text>
      {values.map((value, column) => (
        <Text key={column} variant="figureSmall" numberOfLines={4} style={styles.value}>
          {value || none}
        </Text>
      ))}
    </Row>
  ));
}

function TirePressure({ settings, corner }: { settings: Settings; corner: Corner }): ReactElement {
  const { setups, common } = useStrings();
  const [cold, hot] = [settings.cold[corner], settings.hot[corner]];
  const rise = formatChange(cold, hot);
  return (
    <Column accessible gap="none" align="center">
      <Text variant="caption" color="inkSoft">
        {setups.places[corner]}
      </Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {`${cold ?? common.none}→${hot ?? common.none}`}
      </Text>
      {rise && (
        <Text variant="caption" color="brandInk">
          {setups.rise(rise)}
        </Text>
      )}
    </Column>
  );
}

interface SheetSummaryProps {
  sheet: Sheet;
  pressureUnit: PressureUnit;
}

/** The fields of a sheet that are filled in. */
export function SheetSummary({ sheet, pressureUnit }: SheetSummaryProps): ReactElement {
  const strings = useStrings();
  const { setups } = strings;
  const settings = settingsOf(sheet, pressureUnit);
  const hasPressures = [settings.cold, settings.hot]
    .flatMap(Object.values)
    .some((psi) => psi !== null);
  const axleLines = axleLinesOf(strings, settings);
  const freeRows = sheet.wing
    ? [{ key: setups.wing, value: sheet.wing }, ...sheet.extras]
    : sheet.extras;
  const hasLines = axleLines.length + freeRows.length > 0;

  return (
    <Card>
      {hasPressures && (
        <>
          <Text variant="caption" color="inkSoft" isCentred>
            {setups.coldToHot(pressureUnit)}
          </Text>
          <CarCorners
            carWidth={64}
            renderCorner={(corner) => <TirePressure settings={settings} corner={corner} />}
          />
        </>
      )}
      {hasPressures && hasLines && <Divider />}
      {axleLines.length > 0 && (
        <Row>
          <Column style={styles.name} />
          {[setups.places.front, setups.places.rear].map((axle) => (
            <Text key={axle} variant="caption" color="inkSoft" style={styles.value}>
              {axle}
            </Text>
          ))}
        </Row>
      )}
      <Lines lines={axleLines} />
      {axleLines.length > 0 && freeRows.length > 0 && <Divider />}
      <Lines lines={freeRows.map(({ key, value }) => ({ name: key, values: [value] }))} />
      {!hasPressures && !hasLines && <Text color="inkSoft">{setups.blank}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 4 },
  value: { flex: 5, textAlign: 'right' },
});
