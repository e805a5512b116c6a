import { addToCalendar } from '../../services/addToCalendar';
import { useAction } from '../useAction';

// run(appointment): the system's event form on a phone, a calendar file on the web.
export const useAddToCalendar = () => useAction(addToCalendar);
