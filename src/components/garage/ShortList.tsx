import { useState, type ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, RowGroup } from '../ui';

const PAGE_LENGTH = 15;

interface ShortListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** Rows that pile up over the seasons, shown a page at a time. */
export function ShortList<Item>({ items, renderRow }: ShortListProps<Item>): ReactElement {
  const { garage } = useStrings();
  const [length, setLength] = useState(PAGE_LENGTH);
  return (
    <RowGroup>
      {items.slice(0, length).map(renderRow)}
      {items.length > length && (
        <Button
          variant="quiet"
          label={garage.showMore}
          onPress={() => setLength(length + PAGE_LENGTH)}
        />
      )}
    </RowGroup>
  );
}
