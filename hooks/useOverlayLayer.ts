import { matchedSize, type Candidate, type Match } from '@/context/compare/comparison';
import { joinClusters } from '@/context/coverage/analyzeText';
import { sampleOf } from '@/context/coverage/fontSample';
import type { Face, LetterMeasurements } from '@/modules/font-catalog/types';
import { useFace, useMeasurements } from './useFontData';
import type { Loaded } from './useLoaded';
import { useCoverage, useStores } from './useStores';

export interface OverlayLayer extends Candidate {
  tone: 'accent' | 'second';
  face: Face;
  measurements: LetterMeasurements | null;
  /** What matching multiplies the point size by. */
  scale: number;
  /** Of the whole text, in em. */
  advance: number;
}

export function useOverlayLayer(
  { font, name }: Candidate,
  match: Match,
  tone: OverlayLayer['tone'],
): Loaded<OverlayLayer> {
  const { platform } = useStores();
  const face = useFace(font);
  const measurements = useMeasurements(font, true);
  const text = useCoverage((coverage) => coverage.text);
  if (typeof face === 'string') return face;

  const { advance } = platform.measure(face.fontFamily, joinClusters(sampleOf(font, text, false).runs));
  return { font, name, tone, face, measurements, scale: matchedSize(1, match, measurements), advance };
}
