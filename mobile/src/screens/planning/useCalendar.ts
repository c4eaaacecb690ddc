import { firstOpenDay, type Calendar } from '../../domain/planning/calendar';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectCalendar } from '../../store/planning';

export function useCalendar(): Calendar {
  const today = useToday();
  const openFrom = firstOpenDay();
  return useAppSelector((state) => selectCalendar(state, today, openFrom));
}
