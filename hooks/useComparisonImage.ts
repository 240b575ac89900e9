import { palettes } from '@/constants/theme';
import { blocksAcross, matchedSize, WATERFALL_SIZES, type Candidate } from '@/context/compare/comparison';
import type { Specimen } from '@/context/compare/comparisonDrawing';
import { sampleOf } from '@/context/coverage/fontSample';
import { SAMPLE_GUTTER } from '@/context/sample/sampleLayout';
import { copiedColor } from '@/context/settings/settingsStore';
import { SCALED_DOWN } from '@/context/wording';
import type { Comparison } from './useComparison';
import { useContentWidth } from './useContentWidth';
import { useStores } from './useStores';
import { useToastedAction } from './useToastedAction';

const OVERLAY_SIZE = 120;

/** Copies or shares the current view as one labelled PNG. */
export function useComparisonImage({ candidates, pair, view, match, paragraph }: Comparison) {
  const { platform, settings, coverage, faces, details } = useStores();
  const { perform } = useToastedAction();
  const width = useContentWidth();

  async function specimenOf({ font, name }: Candidate, sizes: number[], color: string): Promise<Specimen> {
    const sample = sampleOf(font, coverage.getState().text, view === 'paragraph');
    const { measurements } = match === 'size' ? font : await details.load(font);
    return {
      name: sample.isOwnSample ? `${name} · own sample` : name,
      sample,
      fontFamily: (await faces.load(font)).fontFamily,
      sizes: sizes.map((size) => matchedSize(size, match, measurements)),
      color,
    };
  }

  async function render() {
    const { drawOverlay, drawSideBySide, renderImage } = await import('@/context/clipboard/image');
    if (view === 'overlay' && pair) {
      const colors = [palettes.light.accent, palettes.light.second];
      const layers = await Promise.all(
        pair.map((layer, index) => specimenOf(layer, [OVERLAY_SIZE], colors[index])),
      );
      return renderImage(drawOverlay(layers, platform.measure), platform);
    }

    const size = view === 'paragraph' ? paragraph.size : settings.getState().sizePt;
    const sizes = view === 'sizes' ? WATERFALL_SIZES : [size];
    const color = copiedColor(settings.getState());
    const specimens = await Promise.all(candidates.map((candidate) => specimenOf(candidate, sizes, color)));
    const across = view === 'stack' ? 1 : blocksAcross(width, candidates.length);
    const wrapping =
      view === 'paragraph'
        ? { wrapWidthPt: width / across - 2 * SAMPLE_GUTTER, lineHeightPt: paragraph.lineSpacing * size }
        : { wrapWidthPt: null };
    return renderImage(drawSideBySide(specimens, { across, ...wrapping }, platform.measure), platform);
  }

  return {
    copy: () =>
      perform(async () => {
        const { uri, scaledDown } = await render();
        await platform.copyImage(uri);
        return `Copied the comparison${scaledDown ? SCALED_DOWN : ''}`;
      }),

    share: () =>
      perform(async () => {
        const { uri, scaledDown } = await render();
        await platform.shareImage(uri, 'Sidebearing comparison.png');
        return `Exported the comparison${scaledDown ? SCALED_DOWN : ''}`;
      }, "Couldn't share"),
  };
}
