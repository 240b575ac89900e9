import type { Font } from '@/context/catalog/font';
import { buildStyledText } from '@/context/clipboard/styledText';
import { sampleOf } from '@/context/coverage/fontSample';
import type { Sample } from '@/context/coverage/types';
import { SAMPLE_GUTTER } from '@/context/sample/sampleLayout';
import { copiedColor } from '@/context/settings/settingsStore';
import { counted, SCALED_DOWN } from '@/context/wording';
import { useColumnChoice } from './useColumnChoice';
import { useStars } from './useStars';
import { useStores } from './useStores';
import { useToastedAction } from './useToastedAction';

export interface RowPlace {
  column: number;
  width: number;
}

export function useFontActions(font: Font, { column, width }: RowPlace) {
  const { platform, settings, catalog, coverage, faces, sheets } = useStores();
  const { perform, copyString } = useToastedAction();
  const { toggleStar } = useStars();
  const likeness = useColumnChoice(column).chooseQuery(() => ({
    similarTo: font.postScriptName,
    nameFilter: '',
  }));

  const copySample = (copy: (sample: Sample) => Promise<string>) =>
    perform(async () => {
      const { text } = coverage.getState();
      const sample = sampleOf(font, text, settings.getState().wrap);
      if (sample.runs.length === 0) return 'This font has no visible characters to copy';
      const copied = await copy(sample);
      const lacking = text.shortfallOf(font).clusters.length;
      if (sample.isOwnSample) return `${copied}. It holds the font's own sample.`;
      return lacking > 0 ? `${copied}. The font lacks ${counted(lacking, 'character')}.` : copied;
    });

  const look = () => ({ sizePt: settings.getState().sizePt, color: copiedColor(settings.getState()) });

  return {
    copyName: () => copyString(font.displayName),
    copyPostScriptName: () => copyString(font.postScriptName),

    copyStyledText: () =>
      copySample(async (sample) => {
        const named = { ...font, familyName: font.family };
        await platform.copyStyledText(buildStyledText({ sample, font: named, ...look() }));
        return 'Copied as styled text';
      }),

    copyImage: () =>
      copySample(async (sample) => {
        const [{ layOutSample, renderImage }, { fontFamily }] = await Promise.all([
          import('@/context/clipboard/image'),
          faces.load(font),
        ]);
        const wrapWidthPt = settings.getState().wrap ? width - 2 * SAMPLE_GUTTER : null;
        const drawing = layOutSample({ sample, fontFamily, wrapWidthPt, ...look() }, platform.measure);
        const { uri, scaledDown } = await renderImage(drawing, platform);
        await platform.copyImage(uri);
        return `Copied as image${scaledDown ? SCALED_DOWN : ''}`;
      }),

    openFontSettings: () =>
      perform(async () => {
        await platform.openFontSettings();
        return 'Opened the system settings';
      }, 'Not supported on this device'),

    showSimilar: {
      ...likeness,
      onPress: () =>
        perform(async () => {
          const { phase, library } = catalog.getState();
          const mayHaveShape =
            phase !== 'complete' || library.fontByName.get(font.postScriptName)?.measurements;
          if (!mayHaveShape) return `${font.displayName} has no Latin letters to compare by`;
          likeness.onPress();
          return `Ordered by likeness to ${font.displayName}`;
        }),
    },

    toggleStar() {
      sheets.close();
      toggleStar(font.postScriptName);
    },
  };
}
