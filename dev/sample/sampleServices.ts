import { FontError } from '@/modules/font-catalog/src/interfaces/errors';
import type { CatalogReport, FontCatalog, FontServices } from '@/modules/font-catalog/types';
import { draws, type SampleFont } from './sampleFont';
import { SAMPLE_FONTS } from './sampleFonts.generated';
import { drawingCalls, loadSampleFace } from './sampleGraphics';

export const SAMPLE_MODES = ['sample', 'slow', 'failing', 'empty'] as const;
export type SampleMode = (typeof SAMPLE_MODES)[number];

const SLOW_MS_A_FONT = 150;

const fontsByName = new Map(SAMPLE_FONTS.map((font) => [font.record.postScriptName, font]));

function findFont(postScriptName: string): SampleFont {
  const font = fontsByName.get(postScriptName);
  if (!font) throw new FontError('unknown-font');
  return font;
}

const covers = ({ details, invisibles }: SampleFont, codePoint: number) =>
  invisibles.includes(codePoint) || draws(details, codePoint);

function createSampleCatalog(mode: SampleMode): FontCatalog {
  const fonts = mode === 'empty' ? [] : SAMPLE_FONTS.map(({ record }) => record);
  const complete: CatalogReport = {
    phase: 'complete',
    fonts,
    unreadable: [],
    scanned: fonts.length,
    total: fonts.length,
    changes: { added: 0, removed: 0, updated: 0 },
  };

  return {
    async list({ onReport } = {}) {
      if (mode === 'failing') throw new FontError('failed');
      if (mode === 'slow') {
        for (const scanned of fonts.keys()) {
          onReport?.({ ...complete, phase: 'scanning', fonts: fonts.slice(0, scanned), scanned });
          await new Promise((resolve) => setTimeout(resolve, SLOW_MS_A_FONT));
        }
      }
      onReport?.(complete);
      return fonts;
    },
    coverage(postScriptName, codePoints) {
      const font = fontsByName.get(postScriptName);
      return codePoints.filter((codePoint) => !font || !covers(font, codePoint));
    },
  };
}

/** A fixed list of fonts in place of the installed ones. It can also be slow, fail, or be empty. */
export function createSampleServices(mode: SampleMode): FontServices {
  const notSupported = () => Promise.reject(new FontError('not-supported'));
  return {
    catalog: createSampleCatalog(mode),
    platform: {
      requestAccess: async () => {},
      dropSnapshot: async () => {},
      loadFace: async (postScriptName, { axes } = {}) => loadSampleFace(findFont(postScriptName), axes),
      readDetails: async (postScriptName) => findFont(postScriptName).details,
      inspectFile: async () => ({ exists: false, shareable: false }),
      shareFile: notSupported,
      openFontSettings: notSupported,
      draw: notSupported,
      copyImage: notSupported,
      shareImage: notSupported,
      ...drawingCalls,
    },
  };
}
