const SECONDS = 10;

/**
 * Calls back after 10 seconds in which the app ran, and returns a function that cancels this.
 * They are counted one by one, since a single timer would also count the time spent suspended.
 */
export function whenOverdue(fire) {
  let timer;
  const countDown = (left) => (left > 0 ? (timer = setTimeout(countDown, 1000, left - 1)) : fire());
  countDown(SECONDS);
  return () => clearTimeout(timer);
}

/** A Screen Time call that is overdue counts as failed. */
export const withDeadline = (call) =>
  new Promise((resolve, reject) => {
    const cancel = whenOverdue(() => reject(Object.assign(new Error('Overdue'), { code: 'noAnswer' })));
    call.then(resolve, reject).finally(cancel);
  });
