import { PUBLIC_URL } from '@env';

// React Native's URL neither trims nor folds case.
export const serverUrl = PUBLIC_URL && new URL(PUBLIC_URL.trim().toLowerCase()).origin;
