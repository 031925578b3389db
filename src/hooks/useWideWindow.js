import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '../theme/index.js';

export const useWideWindow = () => useWindowDimensions().width >= WIDE_WINDOW;
