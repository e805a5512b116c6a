import { saveFile } from './saveFile';

export const addToCalendar = ({ id, date }) =>
  saveFile({ path: `/appointments/${id}/calendar.ics`, fileName: `visit-${date}.ics` });
