import type { User } from '../domain/rows';
import { loadDriver } from '../services/logbook/driver';
import { useLogbookQuery } from './useLogbookQuery';

/** The driver's units, for display. An editor loads them with its row, to be sure of them. */
export function useUnits(): Pick<User, 'units' | 'pressureUnit'> {
  return useLogbookQuery(['driver'], loadDriver).data ?? { units: 'metric', pressureUnit: 'psi' };
}
