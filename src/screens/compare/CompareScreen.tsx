import { Stack, usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { COMPARED_LAPS } from '../../domain/analysis/loggedLap';
import { useLapAnalysis, useLapAnalyst } from '../../hooks/analysis/useLapAnalysis';
import { useChosenLaps, type ChooseLaps } from '../../hooks/compare/useChosenLaps';
import type { ChosenLaps } from '../../services/analysis/chosenLaps';
import { Comparison } from './Comparison';
import { LapPicker } from './LapPicker';

function ComparePage({ chosen, choose }: { chosen: ChosenLaps; choose: ChooseLaps }): ReactElement {
  const { compare } = useStrings();
  const [isChanging, setIsChanging] = useState(false);
  const hasEnough = chosen.laps.length >= COMPARED_LAPS.min;
  const isPicking = isChanging || !hasEnough;
  const analysis = useLapAnalysis(useLapAnalyst(), {
    ...chosen,
    laps: hasEnough ? chosen.laps : [],
  });
  usePreventRemove(isChanging, () => setIsChanging(false));

  const finishPicking: ChooseLaps = (laps) => {
    choose(laps);
    setIsChanging(false);
  };

  return (
    <>
      <Stack.Screen options={{ title: isPicking ? compare.chooseTitle : compare.title }} />
      {isPicking ? (
        <LapPicker chosen={chosen} onChoose={finishPicking} />
      ) : (
        <Loaded query={analysis}>
          {(analysed) => (
            <Comparison
              analysis={analysed}
              fastestLap={chosen.fastestLap}
              onChoose={choose}
              onChangeLaps={() => setIsChanging(true)}
            />
          )}
        </Loaded>
      )}
    </>
  );
}

export function CompareScreen(): ReactElement {
  const { chosen, choose } = useChosenLaps();
  return <Loaded query={chosen}>{(laps) => <ComparePage chosen={laps} choose={choose} />}</Loaded>;
}
