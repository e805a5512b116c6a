import { create } from 'zustand';

// { appointmentId, childId, muted, cameraOn } of the call that goes on under the open screen, or null.
export const useCoveredCall = create(() => null);
