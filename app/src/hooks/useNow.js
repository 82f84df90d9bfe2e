import { thaiDate } from '@arrival-card/core';
import { useEffect, useState } from 'react';
import { now, onClockCorrected } from '../services/clock';

const TICK = 5000;

function useClock(read) {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const tick = () => setValue(read());
    const timer = setInterval(tick, TICK);
    const stop = onClockCorrected(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [read]);
  return value;
}

const today = () => thaiDate(now());

export const useNow = () => useClock(now);

/** Thailand's date, wherever the phone is. */
export const useToday = () => useClock(today);
