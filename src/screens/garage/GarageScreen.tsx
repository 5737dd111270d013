import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CarCard } from '../../components/garage/CarCard';
import { Button, EmptyState, IconButton, Loaded, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbookWrite } from '../../hooks/useLogbookWrite';
import { loadGarage, makeDefaultCar } from '../../services/garage/cars';

export function GarageScreen(): ReactElement {
  const { garage } = useStrings();
  const router = useRouter();
  const write = useLogbookWrite();
  const query = useLogbookQuery(['garage'], loadGarage);
  const addCar = (): void => router.push('/edit/car');
  const headerRight = (): ReactElement => (
    <IconButton icon="add" label={garage.addCar} onPress={addCar} />
  );

  return (
    <>
      <Tabs.Screen options={{ headerRight }} />
      <Loaded query={query}>
        {(cars) =>
          cars.length === 0 ? (
            <EmptyState
              icon="car-sport-outline"
              title={garage.emptyTitle}
              message={garage.emptyMessage}
            >
              <Button icon="add" label={garage.addCar} onPress={addCar} />
            </EmptyState>
          ) : (
            <Screen>
              {cars.map((car) => (
                <CarCard
                  key={car.id}
                  car={car}
                  onOpen={() => router.push(`/car/${car.id}`)}
                  onMakeDefault={() => write((tx) => makeDefaultCar(tx, car.id))}
                />
              ))}
            </Screen>
          )
        }
      </Loaded>
    </>
  );
}
