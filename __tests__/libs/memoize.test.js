import { memoize } from '../../libs/memoize.js';

test('computes once for each argument list', () => {
  const add = jest.fn((first, second) => first + second);
  const memoizedAdd = memoize(add);
  expect([memoizedAdd(1, 23), memoizedAdd(12, 3), memoizedAdd(1, 23)]).toEqual([24, 15, 24]);
  expect(add).toHaveBeenCalledTimes(2);
});

test('keys a single object argument by identity', () => {
  const getName = memoize((item) => item.name);
  expect([getName({ name: 'first' }), getName({ name: 'second' })]).toEqual(['first', 'second']);
});

test('caches an undefined result', () => {
  const compute = jest.fn();
  const memoized = memoize(compute);
  memoized('key');
  memoized('key');
  expect(compute).toHaveBeenCalledTimes(1);
});
