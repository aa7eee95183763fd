import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const MotionReducedContext = createContext(false);

/** Subscribes to the system setting. The root provides the result to everything below. */
export function useSystemMotionSetting(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function useIsMotionReduced(): boolean {
  return use(MotionReducedContext);
}
