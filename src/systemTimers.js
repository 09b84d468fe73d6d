export const systemTimers = {
  sleep: (delay) => new Promise((resolve) => setTimeout(resolve, delay)),

  /** Resolves once the screen has nothing left to draw, or soon in any case. */
  whenIdle: () =>
    new Promise((resolve) => {
      requestIdleCallback(resolve);
      // React Native ignores that function's own `timeout`.
      setTimeout(resolve, 300);
    }),

  /** Returns a function that cancels the timer. */
  after(delay, fire) {
    const timer = setTimeout(fire, delay);
    return () => clearTimeout(timer);
  },
};
