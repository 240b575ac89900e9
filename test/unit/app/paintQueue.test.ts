import { createPaintQueue } from '@/context/sample/paintQueue';

let now = 0;
let done;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => setTimeout(callback, 16));
  done = [];
});

const paint = () => jest.advanceTimersByTime(18);

const jobOf5Ms = (name) => () => {
  now += 5;
  done.push(name);
};

test('jobs wait for a paint, and get more of a frame once no new ones come', () => {
  const enqueue = createPaintQueue({ busyMs: 4, quietMs: 12 });
  [...'abcde'].map(jobOf5Ms).forEach(enqueue);
  for (const expected of ['', 'a', 'abcd', 'abcde']) {
    expect(done.join('')).toBe(expected);
    paint();
  }
});

test('a job that is taken back never runs', () => {
  const enqueue = createPaintQueue({ busyMs: 0, quietMs: 0 });
  const takeBack = enqueue(jobOf5Ms('scrolled past'));
  enqueue(jobOf5Ms('in view'));
  takeBack();
  jest.runAllTimers();
  expect(done).toEqual(['in view']);
});
