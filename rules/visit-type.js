// A visit takes place in the clinic, or as an audio or video call. Both take the visit's `type`.
export const isInClinic = type => type === 'clinic';
export const isCall = type => !isInClinic(type);
