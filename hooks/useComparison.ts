import { useMemo, useState } from 'react';
import {
  overlayPair,
  shuffledNames,
  toCandidates,
  type CompareView,
  type Match,
} from '@/context/compare/comparison';
import { useStarredFonts } from './useStars';

/** The starred fonts, and how the Compare screen shows them. */
export function useComparison() {
  const fonts = useStarredFonts();
  const [view, setView] = useState<CompareView>('stack');
  const [match, setMatch] = useState<Match>('size');
  const [paragraph, setParagraph] = useState({ size: 18, lineSpacing: 1.4 });
  const [blindOrder, setBlindOrder] = useState<string[] | null>(null);
  const [overlaid, setOverlaid] = useState<string[]>([]);
  const candidates = useMemo(() => toCandidates(fonts, blindOrder), [fonts, blindOrder]);

  return {
    candidates,
    pair: overlayPair(candidates, overlaid),
    setOverlaid,
    view,
    setView,
    match,
    setMatch,
    paragraph,
    setParagraph,
    hidesNames: blindOrder !== null,
    toggleNames: () => setBlindOrder(blindOrder ? null : shuffledNames(fonts)),
  };
}

export type Comparison = ReturnType<typeof useComparison>;
