import { useStore } from 'zustand';
import { installation } from '../services/installation';

export const useInstallation = () => useStore(installation);
