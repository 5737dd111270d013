import { useServices } from '../contexts/ServicesContext';
import { calendarDateOf } from '../domain/calendar';

export function useToday(): string {
  return calendarDateOf(useServices().device.clock.now());
}
