import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CarCard } from '../../components/garage/CarCard';
import { Choices, IconButton, Loaded, optionsOf, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbookWrite } from '../../hooks/useLogbookWrite';
import { loadCarPage, makeDefaultCar } from '../../services/garage/cars';
import { CAR_TABS } from './CarTabs';

export function CarScreen(): ReactElement {
  const { carId } = useLocalSearchParams<{ carId: string }>();
  const { garage } = useStrings();
  const router = useRouter();
  const write = useLogbookWrite();
  const query = useLogbookQuery(['carPage', carId], (reader) => loadCarPage(reader, carId));
  const [tab, setTab] = useState<keyof typeof CAR_TABS>('consumables');
  const Tab = CAR_TABS[tab];

  const headerRight = (): ReactElement => (
    <IconButton
      icon="create-outline"
      label={garage.editCar}
      onPress={() => router.push({ pathname: '/edit/car', params: { carId } })}
    />
  );

  return (
    <Loaded query={query}>
      {(page) => (
        <Screen>
          <Stack.Screen options={{ title: garage.carTitle, headerRight }} />
          <CarCard car={page.car} onMakeDefault={() => write((tx) => makeDefaultCar(tx, carId))} />
          <Choices
            label={garage.tabsLabel}
            options={optionsOf(garage.tabs)}
            value={tab}
            onChange={setTab}
          />
          <Tab {...page} />
        </Screen>
      )}
    </Loaded>
  );
}
