import { useCallback, useState } from 'react';
import type { Font } from '@/context/catalog/font';
import { useLoaded } from './useLoaded';
import { useStores } from './useStores';

export function useFace(font: Font, waitsTurn = false) {
  const { faces, faceQueue } = useStores();
  const load = useCallback(() => faces.load(font), [faces, font]);
  return useLoaded(load, waitsTurn ? undefined : faces.peek(font), faceQueue);
}

/** For a sample too heavy to share a frame: each font that a list hands it later waits its turn, loaded or not. */
export function useFaceInTurn(font: Font) {
  const [first] = useState(font.postScriptName);
  return useFace(font, font.postScriptName !== first);
}

export function useDetails(font: Font) {
  const { details } = useStores();
  const load = useCallback(() => details.load(font), [details, font]);
  return useLoaded(load, details.peek(font));
}

/** The font's own measurements where they must be exact. Otherwise, and meanwhile, its family's serve. */
export function useMeasurements(font: Font, mustBeExact: boolean) {
  const { details } = useStores();
  const load = useCallback(() => details.load(font), [details, font]);
  const measured = useLoaded<Pick<Font, 'measurements'>>(load, mustBeExact ? details.peek(font) : font);
  return (typeof measured === 'string' ? font : measured).measurements;
}
