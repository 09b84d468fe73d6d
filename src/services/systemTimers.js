export const systemTimers = {
  sleep: (delay) => new Promise((resolve) => setTimeout(resolve, delay)),

  /** Returns a function that cancels the timer. */
  after(delay, fire) {
    const timer = setTimeout(fire, delay);
    return () => clearTimeout(timer);
  },
};
