import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useChannels } from '../../components/charts/channels';
import { useCursor } from '../../components/charts/cursor';
import { GraphStack } from '../../components/charts/GraphStack';
import { lookOf } from '../../components/charts/lapLooks';
import { AgainstBestButton } from '../../components/compare/AgainstBestButton';
import { ComparedLaps } from '../../components/compare/ComparedLaps';
import { OverlayMap } from '../../components/compare/OverlayMap';
import { SectorTable } from '../../components/compare/SectorTable';
import { SideBySideGraphs } from '../../components/compare/SideBySideGraphs';
import { WhereTheTimeWent } from '../../components/compare/WhereTheTimeWent';
import { Button, Choices, Column, optionsOf, Row, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import { withReference } from '../../domain/analysis/loggedLap';
import type { ChooseLaps } from '../../hooks/compare/useChosenLaps';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnits } from '../../hooks/useUnits';
import type { FastestLap } from '../../services/analysis/tracedLaps';
import { space } from '../../theme';
import { SideBySideStage } from './SideBySideStage';

const HEIGHTS = { delta: 80, speed: 120, other: 64 };

interface ComparisonProps {
  analysis: LapAnalysis;
  fastestLap: FastestLap | null;
  onChoose: ChooseLaps;
  onChangeLaps(): void;
}

export function Comparison({
  analysis,
  fastestLap,
  onChoose,
  onChangeLaps,
}: ComparisonProps): ReactElement {
  const { compare } = useStrings();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const view = { analysis, cursor: useCursor(), units: useUnits().units };
  const { delta, speed, rpm, gLat, gLon } = useChannels(view.units);
  const [mode, setMode] = useState<keyof typeof compare.views>('overlay');
  const [explainedId, setExplainedId] = useState<string | null>(null);

  const { laps } = analysis;
  const lapIndex = Math.max(
    1,
    laps.findIndex(({ id }) => id === explainedId),
  );
  const explained = laps[lapIndex]!;
  const [, ...pairs] = laps.map(({ id }, index) => {
    return { value: id, label: compare.pair(lookOf(index).letter, lookOf(0).letter) };
  });
  const overlays = [
    { channel: speed, height: HEIGHTS.speed },
    ...[rpm, gLat, gLon].map((channel) => ({ channel, height: HEIGHTS.other })),
  ];
  const graphs = [
    { channel: delta, height: HEIGHTS.delta },
    ...(mode === 'overlay' ? overlays : []),
  ];

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      contentContainerStyle={{ paddingBottom: insets.bottom + space.wide }}
    >
      <Column style={styles.top}>
        <ComparedLaps laps={laps} />
        {fastestLap && !laps.some(({ id }) => id === fastestLap.id) && (
          <AgainstBestButton
            isPersonalBest={fastestLap.isPersonalBest}
            onPress={() => onChoose(withReference(fastestLap, laps))}
          />
        )}
        <Row gap="none" wraps style={styles.spread}>
          <Choices
            label={compare.view}
            options={optionsOf(compare.views)}
            value={mode}
            onChange={setMode}
          />
          <Button variant="quiet" size="small" label={compare.changeLaps} onPress={onChangeLaps} />
        </Row>
      </Column>
      <View style={[styles.part, { backgroundColor: colors.canvas }]}>
        {mode === 'overlay' ? (
          <OverlayMap {...view} isOnline={isOnline} lapIndex={lapIndex} />
        ) : (
          <SideBySideStage {...view} isOnline={isOnline} lapIndex={lapIndex} />
        )}
      </View>
      <Column style={styles.part}>
        <Section
          title={compare.whereTheTimeWent}
          action={
            <Button
              variant="quiet"
              size="small"
              icon="swap-vertical"
              label={compare.swap}
              onPress={() => onChoose(withReference(explained, laps))}
            />
          }
        >
          {pairs.length > 1 && (
            <Choices
              label={compare.lapToExplain}
              options={pairs}
              value={explained.id}
              onChange={setExplainedId}
            />
          )}
          <WhereTheTimeWent {...view} lapIndex={lapIndex} />
        </Section>
        <GraphStack {...view} graphs={graphs} />
        {mode === 'sideBySide' && <SideBySideGraphs {...view} />}
        <SectorTable laps={laps} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.base, paddingBottom: 0 },
  part: { paddingHorizontal: space.base, paddingVertical: space.hair },
  spread: { justifyContent: 'space-between' },
});
