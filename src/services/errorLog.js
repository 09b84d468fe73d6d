/**
 * Gives a function that writes an error and its causes to `log`, by kind, code and place.
 * Messages are left out, since they can quote a token or an event's title.
 */
export const errorLogger = (log) => (error) => {
  const lines = [];
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    const places =
      (cause.stack ?? '')
        .split(cause.message)
        .at(-1)
        .match(/^ +at .*/gm) ?? [];
    lines.push([cause.name, cause.code].filter(Boolean).join(' '), ...places);
  }
  log(lines.join('\n') || 'Something other than an error was thrown');
};
