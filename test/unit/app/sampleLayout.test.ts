import { analyzeText } from '@/context/coverage/analyzeText';
import { createSampleText } from '@/context/coverage/fontSample';
import { layOutInFrame } from '@/context/sample/sampleLayout';
import { covering, record } from '@/test/support/records';

const font = record('Numerals', 'Regular', { ownSample: '0123456789'.repeat(3) });
const text = createSampleText(analyzeText('Hello'), covering(font.ownSample));

/** Shaping hangs each further character on the first, as in Siyaq numbers. */
const measureHanging = (line) => ({ advance: 1, top: 0.7, bottom: 0, left: line.length - 1, right: 0 });

test.each([false, true])('an own sample ends where its ink would leave the row, with wrap %s', (wrap) => {
  const frame = { size: 36, width: 360, wrap, maxLines: 24 };
  const { sample, left, right } = layOutInFrame(font, text, frame, measureHanging);
  expect(sample.runs[0].text).toMatch(/^0123/);
  expect(left + frame.size + right).toBeLessThanOrEqual(frame.width);
});
