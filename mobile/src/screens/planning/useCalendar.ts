import type { Calendar } from '../../domain/planning/calendar';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectCalendar } from '../../store/planning';

export function useCalendar(): Calendar {
  const today = useToday();
  return useAppSelector((state) => selectCalendar(state, today));
}
