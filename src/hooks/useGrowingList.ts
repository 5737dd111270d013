import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Reader } from '../services/database/schema';
import { useLogbookQuery } from './useLogbookQuery';

const PAGE_SIZE = 30;

export interface GrowingList<Item> {
  query: UseQueryResult<Item[]>;
  loadMore(): void;
}

/** The start of a list, and more as the driver scrolls, so that ten seasons open as fast as one. */
export function useGrowingList<Item>(
  key: readonly unknown[],
  readFirst: (reader: Reader, count: number) => Promise<Item[]>,
): GrowingList<Item> {
  const [count, setCount] = useState(PAGE_SIZE);
  const query = useLogbookQuery([...key, count], (reader) => readFirst(reader, count));
  return {
    query,
    loadMore() {
      if (query.data?.length === count) setCount(count + PAGE_SIZE);
    },
  };
}
