import { useCallback } from 'react';
import type { Font } from '@/context/catalog/font';
import type { FontCache } from '@/context/catalog/fontCache';
import { useLoaded, type Schedule } from './useLoaded';
import { useStores } from './useStores';

function useCached<T>(cache: FontCache<T>, font: Font, schedule?: Schedule) {
  const load = useCallback(() => cache.load(font), [cache, font]);
  return useLoaded(load, cache.peek(font), schedule);
}

export function useFace(font: Font) {
  const { faces, faceQueue } = useStores();
  return useCached(faces, font, faceQueue);
}

export const useDetails = (font: Font) => useCached(useStores().details, font);

/** The font's own measurements where they must be exact. Otherwise, and meanwhile, its family's serve. */
export function useMeasurements(font: Font, mustBeExact: boolean) {
  const { details } = useStores();
  const load = useCallback(() => details.load(font), [details, font]);
  const measured = useLoaded<Pick<Font, 'measurements'>>(load, mustBeExact ? details.peek(font) : font);
  return (typeof measured === 'string' ? font : measured).measurements;
}
