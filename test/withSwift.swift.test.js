import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The script sees only these programs, so it finds no Swift, and can neither install nor mount anything.
const REAL = ['bash', 'dirname', 'flock', 'mkdir', 'realpath', 'rm', 'touch'];
const FAKE = {
  id: 'echo 0',
  debootstrap: 'mkdir -p "$3/usr/bin"; touch "$3/$ATTEMPT"',
  chroot: '[[ $ATTEMPT != broken ]] && touch "$1/usr/bin/swiftc"',
  unshare: 'echo ran',
};

let scratch;
const at = (...parts) => path.join(scratch, ...parts);

function put(file) {
  mkdirSync(path.dirname(at(file)), { recursive: true });
  writeFileSync(at(file), '');
}

const withSwift = (root, attempt = 'installed') =>
  spawnSync(path.resolve('scripts/with-swift'), ['true'], {
    cwd: scratch,
    env: { PATH: at('bin'), SWIFT_ROOT: root, ATTEMPT: attempt },
    encoding: 'utf8',
  });

beforeEach(() => {
  scratch = mkdtempSync(path.join(tmpdir(), 'with-swift-'));
  mkdirSync(at('bin'));
  for (const name of REAL) {
    symlinkSync(
      execFileSync('bash', ['-c', `type -P ${name}`], { encoding: 'utf8' }).trim(),
      at('bin', name),
    );
  }
  for (const [name, body] of Object.entries(FAKE)) {
    writeFileSync(at('bin', name), `#!/usr/bin/env bash\n${body}\n`, { mode: 0o755 });
  }
});
afterEach(() => rmSync(scratch, { recursive: true }));

test.each(['papers', 'papers/', 'link/', 'papers/letter', 'empty', 'has-ready'])(
  'with-swift refuses %s, which it did not make, and touches nothing',
  (root) => {
    ['papers/letter', 'has-ready/.ready'].forEach(put);
    mkdirSync(at('empty'));
    symlinkSync(at('papers'), at('link'));
    const listing = () => readdirSync(scratch, { recursive: true }).sort();
    const before = listing();

    expect(withSwift(root)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('did not make'),
    });
    expect(listing()).toEqual(before);
  },
);

test('with-swift clears its own broken install, and then keeps the finished one', () => {
  expect(withSwift(at('cache/swift'), 'broken')).toMatchObject({ status: 1, stdout: '' });
  expect(existsSync(at('cache/swift/broken'))).toBe(true);

  for (const attempt of ['second', 'third'])
    expect(withSwift(at('cache/swift'), attempt).stdout).toBe('ran\n');
  expect(['broken', 'second', 'third'].filter((name) => existsSync(at('cache/swift', name)))).toEqual([
    'second',
  ]);
});

test('with-swift refuses a copy of its broken install', () => {
  withSwift(at('swift'), 'broken');
  cpSync(at('swift'), at('copy'), { recursive: true });
  expect(withSwift(at('copy')).stderr).toContain('did not make');
  expect(existsSync(at('copy/broken'))).toBe(true);
});

test('with-swift uses a finished install, whoever made it', () => {
  ['swift/.ready', 'swift/usr/bin/swiftc'].forEach(put);
  expect(withSwift(at('swift'))).toMatchObject({ status: 0, stdout: 'ran\n' });
  expect(readdirSync(at('swift')).sort()).toEqual(['.ready', 'usr']);
});
