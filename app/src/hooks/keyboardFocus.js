// A phone's own stack and dialogs move the focus.
export const useScreenFocus = () => null;
export const useFocusReturn = () => {};
