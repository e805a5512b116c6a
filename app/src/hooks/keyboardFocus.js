// On a phone, native navigation and dialogs manage the focus.
export const useScreenFocus = () => null;
export const useFocusReturn = () => {};
