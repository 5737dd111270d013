import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GpsChip } from '../../components/recording/GpsChip';
import { Banner, IconButton, Loaded, Row, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useGpsSignal, usePosition } from '../../hooks/recording/useGps';
import { useLocationAccess } from '../../hooks/recording/useLocationAccess';
import { usePaddock } from '../../hooks/recording/usePaddock';
import { useUnits } from '../../hooks/useUnits';
import { blockerOf } from '../../services/recording/access';
import { space } from '../../theme';
import { AccessBanner } from './AccessBanner';
import { StartForm } from './StartForm';

export function BeforeStart(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { common, recording } = useStrings();
  const router = useRouter();
  const { units } = useUnits();
  const paddockQuery = usePaddock(eventId);
  const accessQuery = useLocationAccess();
  const isAllowed = accessQuery.data !== undefined && blockerOf(accessQuery.data) === null;
  const position = usePosition(isAllowed);
  const signal = useGpsSignal(position);

  return (
    <>
      <Row style={styles.header}>
        <IconButton icon="close" color="ink" label={common.close} onPress={router.back} />
        <Text role="heading" variant="heading" style={styles.title}>
          {recording.record}
        </Text>
        {isAllowed && <GpsChip signal={signal} units={units} />}
      </Row>
      <Loaded query={paddockQuery}>
        {(paddock) => (
          <StartForm paddock={paddock} position={position} canStart={isAllowed}>
            <Loaded query={accessQuery}>{(access) => <AccessBanner access={access} />}</Loaded>
            {isAllowed && signal.quality === 'weak' && (
              <Banner tone="caution" title={recording.weakGps} message={recording.weakGpsAdvice} />
            )}
          </StartForm>
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.hair, paddingRight: space.base, paddingTop: space.hair },
  title: { flex: 1 },
});
