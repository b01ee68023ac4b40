import { timings } from './timings';

export type WatchVerdict = 'silent' | 'gaveUp';

/**
 * Tells slow from dead. Halfway through a silence it asks `stillAnswers`, and an answer counts as a
 * sign of life, like arriving bytes.
 */
export function watchSilence(
  stillAnswers: () => Promise<boolean>,
  onVerdict: (verdict: WatchVerdict) => void,
) {
  let stopped = false;
  let timers: ReturnType<typeof setTimeout>[] = [];
  const deadline = setTimeout(() => onVerdict('gaveUp'), timings.giveUp);

  function alive(): void {
    if (stopped) return;
    timers.forEach(clearTimeout);
    timers = [
      setTimeout(() => void stillAnswers().then((answers) => answers && alive()), timings.silence / 2),
      setTimeout(() => onVerdict('silent'), timings.silence),
    ];
  }

  function stop(): void {
    stopped = true;
    [deadline, ...timers].forEach(clearTimeout);
  }

  alive();
  return { alive, stop };
}
