import { useState, type ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, RowGroup } from '../ui';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface FoldedRowsProps<Item> {
  items: readonly Item[];
  /** Gives an item's row, with its key. */
  children(item: Item): ReactElement;
}

/** The start of a list that can run to thousands of rows. */
export function FoldedRows<Item>({ items, children }: FoldedRowsProps<Item>): ReactElement {
  const { history } = useStrings();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  return (
    <RowGroup>
      {items.slice(0, shownCount).map((item) => children(item))}
      {items.length > shownCount && (
        <Button
          variant="quiet"
          label={history.showMore(items.length - shownCount)}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}
