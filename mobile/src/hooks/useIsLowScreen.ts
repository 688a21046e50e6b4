import { useWindowDimensions } from 'react-native';

const LOW_SCREEN = 480;

/** A phone on its side, where bars must share rows to leave room for the content. */
export const useIsLowScreen = () => useWindowDimensions().height < LOW_SCREEN;
