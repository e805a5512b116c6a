// A phone has no reload, and hands over the link that opened the app again after sign-in.
export const usePlace = () => null;
