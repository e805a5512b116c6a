export const deviceLanguage = () => navigator.language.split('-')[0];
