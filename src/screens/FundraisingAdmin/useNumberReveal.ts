import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const FRAME_INTERVAL_MS = 70;
const DURATION_MS = 4000;
/** Every digit spins for this share of the duration before the first one stops. */
const SPIN_FRACTION = 0.25;

export interface RevealedDigit {
  text: string;
  isFinal: boolean;
}

/** Spins the digits of `numberText` and stops them from left to right. With reduced motion they appear at once. */
export function useNumberReveal(numberText: string) {
  const [progress, setProgress] = useState(0);
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const isComplete = isMotionReduced || progress >= 1;
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const startTimeMs = Date.now();
    const timer = setInterval(() => setProgress((Date.now() - startTimeMs) / DURATION_MS), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isComplete]);
  const digits = Array.from(numberText, (text, index): RevealedDigit => {
    const isFinal =
      isComplete || progress >= SPIN_FRACTION + ((1 - SPIN_FRACTION) * (index + 1)) / numberText.length;
    return {
      isFinal,
      text: isFinal
        ? text
        : String((Math.floor((progress * DURATION_MS) / FRAME_INTERVAL_MS) + 3 * index) % 10),
    };
  });
  return {digits, isComplete, isMotionReduced};
}
