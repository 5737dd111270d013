import { createContext } from 'react';
import type { Services } from '../services/createServices';
import type { Database } from '../services/database/database';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}

/** The signed-in driver's database. */
export function useDatabase(): Database {
  return useProvided(DatabaseContext);
}
