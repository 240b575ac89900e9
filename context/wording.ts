import { IMAGE_MAX_SIDE_PX } from '@/constants/image';

const withCommas = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, noun: string, plural = `${noun}s`) =>
  `${withCommas(count)} ${count === 1 ? noun : plural}`;

export const SCALED_DOWN = `, scaled down to fit ${withCommas(IMAGE_MAX_SIDE_PX)} px`;
