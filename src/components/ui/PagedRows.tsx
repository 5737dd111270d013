import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button } from './Button';
import { RowGroup } from './Card';

interface PagedRowsProps {
  children: ReactNode;
  hasMore: boolean;
  onShowMore(): void;
}

/** Rows that pile up over the seasons, shown a page at a time. */
export function PagedRows({ children, hasMore, onShowMore }: PagedRowsProps): ReactElement {
  const { common } = useStrings();
  return (
    <RowGroup>
      {children}
      {hasMore && <Button variant="quiet" label={common.showMore} onPress={onShowMore} />}
    </RowGroup>
  );
}
