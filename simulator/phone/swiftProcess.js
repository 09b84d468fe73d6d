import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const MODEL_PHONE_COMMAND = ['scripts/with-swift', 'simulator/swift/.build/release/WorkBlocker'];

/** The compiled Swift. `send` takes the cases of Request.swift; `scripts/build-model-phone` must have run. */
export function startSwift() {
  const [command, ...args] = MODEL_PHONE_COMMAND;
  const child = spawn(command, args);
  const waiting = [];
  const closed = once(child, 'close');
  let log = '';

  child.stderr.on('data', (text) => (log += text));
  // A crash is reported on close, with the log.
  child.stdin.on('error', () => {});
  createInterface({ input: child.stdout }).on('line', (line) => waiting.shift()(JSON.parse(line)));

  return {
    log: () => log,

    async send(name, fields = {}) {
      const answered = new Promise((resolve) => waiting.push(resolve));
      child.stdin.write(`${JSON.stringify({ [name]: fields })}\n`);
      const reply = await Promise.race([answered, closed]);
      if (Array.isArray(reply)) throw new Error(`The model phone stopped:\n${log}`);
      if (reply.code) throw Object.assign(new Error('Screen Time call failed'), { code: reply.code });
      return reply.value;
    },

    async stop() {
      child.stdin.end();
      await closed;
    },
  };
}
