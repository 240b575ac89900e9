import { readFileSync } from 'node:fs';
import path from 'node:path';
import { asInNode } from './hermes';

const fontkit = asInNode(() => jest.requireActual('fontkit'));
const { buildCollection, buildFont } = asInNode(() => jest.requireActual('../fontBuilder'));

function instancesOf(font) {
  return (font.fvar?.instance ?? []).map((instance) => ({
    style: instance.name.en,
    postScriptName: font.name.records.fontFeatures[instance.postscriptNameID]?.en,
    axes: Object.fromEntries(font.fvar.axis.map(({ axisTag }, index) => [axisTag, instance.coord[index]])),
  }));
}

function describe(font) {
  const emSize = font.unitsPerEm;
  return {
    postScriptName: font.postscriptName,
    family: font.getName('preferredFamily', 'en') ?? font.familyName,
    style: font.getName('preferredSubfamily', 'en') ?? font.subfamilyName,
    instances: instancesOf(font),
    axisRanges: font.variationAxes,
    tables: Object.values(font.directory.tables),
    lineMetrics: { emSize, ascent: font.ascent, descent: -font.descent },
    measure(text) {
      const { advanceWidth: advance, bbox } = asInNode(() => font.layout(text));
      return { emSize, advance, left: bbox.minX, top: -bbox.maxY, right: bbox.maxX, bottom: -bbox.minY };
    },
  };
}

/** A font file as fontkit reads it, so that the doubles share nothing with the reader under test. */
const fontFile = (name, bytes) =>
  asInNode(() => {
    const opened = fontkit.create(bytes);
    return { name, bytes, modifiedAt: 1_700_000_000, faces: (opened.fonts ?? [opened]).map(describe) };
  });

export const readFontFile = (file) => fontFile(path.basename(file), new Uint8Array(readFileSync(file)));

export const builtFont = (name, options) => asInNode(() => fontFile(name, buildFont(options)));

export const builtCollection = (name, fonts) => asInNode(() => fontFile(name, buildCollection(fonts)));

/** Every face and named instance of a file, as a system that names its fonts lists them. */
export const namedFaces = (file) =>
  file.faces.flatMap((face) =>
    (face.instances.length > 0 ? face.instances : [{ ...face, axes: {} }]).map((instance) => ({
      ...face,
      ...instance,
      // Core Text's name for an instance that has none.
      postScriptName:
        instance.postScriptName ?? `${face.postScriptName}_${instance.style.replaceAll(' ', '-')}`,
      file,
    })),
  );
