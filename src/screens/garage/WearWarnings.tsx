import type { ReactElement } from 'react';
import { partBrand, partName, WEAR_COLORS, wearState } from '../../components/garage/wearWords';
import { ListRow, RowGroup } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { carName, joinFacts } from '../../domain/names';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listDueParts } from '../../services/garage/parts';

interface WearWarningsProps {
  carId?: string;
  /** Left out in an editor: on an iPhone, a screen opened from one has no back button. */
  onOpen?(partId: string): void;
}

/** The parts with under an hour left, on one car or on all. With none, it takes no room. */
export function WearWarnings({ carId, onOpen }: WearWarningsProps): ReactElement | null {
  const strings = useStrings();
  const due = useLogbookQuery(['dueParts', carId], (reader) => listDueParts(reader, carId)).data;
  if (!due?.length) return null;
  const words = strings.garage.wear;

  return (
    <RowGroup>
      {due.map(({ car, part, wear }) => (
        <ListRow
          key={part.id}
          icon={wear.status === 'low' ? 'warning' : 'alert-circle'}
          color={WEAR_COLORS[wear.status]}
          title={words.warning(partName(strings, part), wearState(strings, wear))}
          detail={joinFacts(carName(car), partBrand(part))}
          onPress={onOpen && (() => onOpen(part.id))}
        />
      ))}
    </RowGroup>
  );
}
