import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Starts as true, so nothing moves before the system has answered. */
export const useReducedMotion = () => {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
};
