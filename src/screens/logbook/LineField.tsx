import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LinePicker } from '../../components/map/LinePicker';
import { Banner, Button, Column, Row, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { centreOf, type TimingLine } from '../../domain/laps/timingLine';
import { useCurrentPosition } from '../../hooks/logbook/useCurrentPosition';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnits } from '../../hooks/useUnits';
import { LINE_ACCURACY_M } from '../../services/logbook/currentPosition';

/** Where a real map opens when the phone gives no position. The driver pans from there. */
const GREENWICH = { lat: 51.4769, lon: 0 };

interface LineFieldProps {
  line: TimingLine | null;
  onChange(line: TimingLine | null): void;
}

/** Sets a start/finish line where there is no trace to put it on. */
export function LineField({ line, onChange }: LineFieldProps): ReactElement {
  const { common, logbook } = useStrings();
  const words = logbook.line;
  const { units } = useUnits();
  const isOnline = useIsOnline();
  const hasRealMap = useNativeViews().Map !== null && isOnline;
  const { isLocating, problem, locate, openSettings } = useCurrentPosition();
  const [mapCentre, setMapCentre] = useState(line && centreOf(line));

  async function openMap(): Promise<void> {
    setMapCentre((await locate(Infinity)) ?? (hasRealMap ? GREENWICH : null));
  }

  async function setAtPosition(): Promise<void> {
    const centre = await locate(LINE_ACCURACY_M);
    if (!centre) return;
    setMapCentre(centre);
    onChange({ kind: 'centre', centre });
  }

  return (
    <Column>
      <Text variant="detail" color="inkSoft">
        {words[line?.kind ?? 'unset']}
      </Text>
      {mapCentre && (
        <LinePicker
          centre={mapCentre}
          line={line}
          onChange={onChange}
          units={units}
          isGridOnly={!isOnline}
        />
      )}
      {problem && (
        <Banner tone="caution" {...words.problems[problem]}>
          {problem === 'notAllowed' && (
            <Button variant="secondary" label={common.openSettings} onPress={openSettings} />
          )}
        </Banner>
      )}
      <Row wraps>
        {!mapCentre && (
          <Button
            variant="secondary"
            size="small"
            icon="map-outline"
            label={words.onMap}
            isDisabled={isLocating}
            onPress={openMap}
            style={styles.half}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="locate"
          label={words.atPosition}
          isBusy={isLocating}
          onPress={setAtPosition}
          style={styles.half}
        />
        {line && (
          <Button
            variant="secondary"
            size="small"
            icon="close"
            label={words.clear}
            onPress={() => onChange(null)}
            style={styles.half}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
