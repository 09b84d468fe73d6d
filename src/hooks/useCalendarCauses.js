import { useShallow } from 'zustand/react/shallow';
import { calendarCauses } from '../store/selectors';
import { useBlocker } from './useBlocker';

export const useCalendarCauses = () => useBlocker(useShallow(calendarCauses));
