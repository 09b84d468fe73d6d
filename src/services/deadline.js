import pTimeout from 'p-timeout';

/** A native call that has not answered in 10 seconds counts as failed. */
export const withDeadline = (call) => pTimeout(call, { milliseconds: 10_000 });
