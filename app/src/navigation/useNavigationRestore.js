// Not needed on a phone: it has no reload, and React Navigation reads the initial link again after
// sign-in.
export const useNavigationRestore = () => null;
