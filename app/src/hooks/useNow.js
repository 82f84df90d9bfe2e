import { thaiDate } from '@arrival-card/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { now, onClockCorrected } from '../services/clock';

const TICK = 5000;

function useClock(read) {
  const [value, setValue] = useState(read);
  // A screen that is out of sight has nothing to count down.
  useFocusEffect(
    useCallback(() => {
      const tick = () => setValue(read());
      const timer = setInterval(tick, TICK);
      const stop = onClockCorrected(tick);
      tick();
      return () => {
        clearInterval(timer);
        stop();
      };
    }, [read]),
  );
  return value;
}

const today = () => thaiDate(now());

// Whole seconds, so that coming into view seldom draws a screen twice.
const thisSecond = () => Math.ceil(now() / 1000) * 1000;

export const useNow = () => useClock(thisSecond);

/** Thailand's date, wherever the phone is. */
export const useToday = () => useClock(today);
