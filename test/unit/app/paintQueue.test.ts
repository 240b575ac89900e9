import { createPaintQueue } from '@/context/sample/paintQueue';

let now;
let done;
let onFrame;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => onFrame.push(callback));
  now = 0;
  onFrame = [];
});

/** Paints a frame that takes so long, and gives the jobs that ran after it. */
function paint(ms = 1) {
  done = '';
  now += 16;
  onFrame.splice(0).forEach((callback) => callback(now));
  now += ms;
  jest.runAllTimers();
  return done;
}

function queueOf(batchMs) {
  const enqueue = createPaintQueue({ batchMs });
  const jobOf5Ms = (name) => () => {
    now += 5;
    done += name;
  };
  return (names) => [...names].map((name) => enqueue(jobOf5Ms(name)));
}

test.each([
  [0, ['a', 'b', 'c']],
  [12, ['abc', 'de', '']],
])('jobs that come together run in batches of %i ms, however long the frames take', (batchMs, expected) => {
  queueOf(batchMs)('abcde');
  expect([paint(30), paint(30), paint(30)]).toEqual(expected);
});

test('a stream gets one job a frame, the latest first, and batches again once it ends', () => {
  const add = queueOf(60);
  const after = (names) => add(names) && paint();
  expect([after('a'), after('bcd'), after('ef'), after('')]).toEqual(['a', 'b', 'e', 'f']);
  now += 200;
  expect(paint()).toBe('cd');
});

test('a stream spares frames that have no time left, but not for ever', () => {
  const add = queueOf(60);
  expect([...'abcde'].map((name) => add(name) && paint(15))).toEqual(['a', '', '', 'd', '']);
});

test('a job that is taken back never runs, however long it has waited', () => {
  const [takeBackA, , takeBackC] = queueOf(0)('abcd');
  takeBackA();
  expect(paint()).toBe('b');
  takeBackC();
  expect([paint(), paint()]).toEqual(['d', '']);
});
