import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { activity } from '@/contexts/activity';
import { useQuestion } from '@/contexts/question';
import { minutesBetween } from '@/domain/calendar';
import { now } from '@/services/connection';

/** Calls back once nobody has used this screen for that long. What is done on screens above it does not count. */
export function useIdleTimeout(minutes: number, running: boolean, onIdle: () => void) {
  const navigation = useNavigation();
  const expire = useEffectEvent(() => {
    // An open question could still be answered from in front of the lock.
    if (navigation.isFocused()) useQuestion.getState().open?.answer();
    onIdle();
  });
  useEffect(() => {
    if (!running) return;
    let usedAt = now();
    const isIdle = () => Math.abs(minutesBetween(usedAt, now())) >= minutes;
    const stop = activity.subscribe(({ at }) => {
      if (navigation.isFocused() && !isIdle()) usedAt = at;
    });
    const timer = setInterval(() => isIdle() && expire(), 500);
    return () => {
      stop();
      clearInterval(timer);
    };
  }, [minutes, running, navigation]);
}
