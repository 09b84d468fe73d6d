import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first values of nearby seeds are alike.
  generator.jump();
  const between = (lowest, highest) => uniformInt(generator, lowest, highest);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    oneOf: (choices) => choices[between(0, choices.length - 1)],
    listOf: (length, make) => Array.from({ length }, (_, index) => make(index)),
  };
}
