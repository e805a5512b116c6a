import { useStore } from 'zustand';
import { languageStore } from '../services/language';

// The language on screen. Screens are drawn again when it changes; a `memo` part calls this itself.
export const useLanguage = () => useStore(languageStore, state => state.language);
