import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useRecording, useScreenKeptAwake } from '../../hooks/recording/useRecording';
import { useStop } from '../../hooks/recording/useStartAndStop';
import { BeforeStart } from './BeforeStart';
import { InCar } from './InCar';

export function RecordScreen(): ReactElement {
  const live = useRecording();
  const { isStopping, stop } = useStop();
  useScreenKeptAwake();

  return (
    <SafeAreaView style={styles.screen}>
      {live && <InCar live={live} isStopping={isStopping} onStop={stop} />}
      {!live && !isStopping && <BeforeStart />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
