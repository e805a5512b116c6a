import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 900;

export const useDeskWidth = () => useWindowDimensions().width >= DESK_WIDTH;
