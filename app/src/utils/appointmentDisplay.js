// How an appointment's type and status are shown.
export const TYPE_DISPLAY = {
  clinic: { label: 'In clinic', icon: 'local-hospital' },
  remote: { label: 'Remote', icon: 'call' },
  video: { label: 'Video', icon: 'videocam' },
};

export const STRANDED_DISPLAY = { label: 'Needs a new time', tone: 'caution' };

export const STATUS_DISPLAY = {
  booked: { label: 'Booked', tone: 'brand' },
  checked_in: { label: 'Checked in', tone: 'good' },
  waiting: { label: 'Waiting', tone: 'caution' },
  in_consult: { label: 'In consult', tone: 'note' },
  completed: { label: 'Completed', tone: 'quiet' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
  no_show: { label: 'No-show', tone: 'bad' },
};
