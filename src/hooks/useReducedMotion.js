import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Starts as true, so nothing moves before the system has answered. */
export const useReducedMotion = create(set => {
  AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return true;
});
