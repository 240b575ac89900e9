import { File } from 'expo-file-system';
import { namedFaces } from './fontFiles';

const tagNumber = (tag) =>
  new DataView(Uint8Array.from(tag, (letter) => letter.charCodeAt(0)).buffer).getUint32(0);

function found(value, what) {
  if (!value) throw new Error(`No ${what}`);
  return value;
}

/** `aliases` tells a test which face each alias draws. */
function sharedCalls() {
  const aliases = new Map();
  return {
    aliases,
    register(alias, face, axes) {
      aliases.set(alias, { ...face, axes });
      return face.lineMetrics;
    },
    releaseFace: (alias) => void aliases.delete(alias),
    measureText: (alias, text) => found(aliases.get(alias), alias).measure(text),
    drawPng: jest.fn(async (drawing, fileUri) => new File(fileUri).write(JSON.stringify(drawing))),
    copyStyledText: jest.fn(async () => {}),
  };
}

const facesIn = (folder, files) =>
  files.flatMap(namedFaces).map((face) => ({ ...face, path: `${folder}/${face.file.name}` }));

/** Names every face and instance, and serves tables. `providedFiles` stay hidden until they are requested. */
export function iosDouble(files, providedFiles = []) {
  const { register, ...shared } = sharedCalls();
  const requested = new Set();

  const faces = () => [
    ...facesIn('/System/Library/Fonts/Core', files),
    ...facesIn('/private/var/mobile/Library/UserFonts', providedFiles).filter((face) =>
      requested.has(face.family),
    ),
  ];
  const named = (name) =>
    found(
      faces().find((face) => face.postScriptName === name),
      name,
    );

  function describe({ postScriptName, family, style, axes, axisRanges, file, path }) {
    const isReachable = files.includes(file);
    return {
      postScriptName,
      family,
      style,
      axes: Object.entries(axes)
        .filter(([tag, value]) => value !== axisRanges[tag].default)
        .map(([tag, value]) => ({ tag: tagNumber(tag), value })),
      path,
      size: isReachable ? file.bytes.length : null,
      modifiedAt: isReachable ? file.modifiedAt : null,
    };
  }

  return {
    ...shared,
    platform: 'ios',
    listFaces: jest.fn(async () => {
      const listed = faces().map(describe);
      return [...listed, { ...listed[0], postScriptName: '.SFUI-Regular', family: 'System Font' }];
    }),
    listTables: async (name) => named(name).tables.map(({ tag }) => tagNumber(tag)),
    readTables: jest.fn(async (name, parts) => {
      const face = named(name);
      return parts.map(({ tag, offset, length }) => {
        const table = face.tables.find((entry) => tagNumber(entry.tag) === tag) ?? {
          offset: 0,
          length: 0,
        };
        const bytes = face.file.bytes.subarray(table.offset, table.offset + table.length);
        return bytes.slice(offset, length === null ? undefined : offset + length);
      });
    }),
    registerFace: jest.fn(async (alias, name, settings) => {
      const face = named(name);
      const axes = Object.entries(face.axes).map(([tag, value]) => [
        tag,
        settings.find((setting) => setting.tag === tagNumber(tag))?.value ?? value,
      ]);
      return register(alias, face, Object.fromEntries(axes));
    }),
    copyPng: jest.fn(async () => {}),
    pickFamily: jest.fn(async () => null),
    requestFamilies: jest.fn(async (families) => families.forEach((family) => requested.add(family))),
  };
}

/** Names nothing, repeats every face, lists a variable font at weights of its own choosing, and serves files. */
export function androidDouble(files) {
  const { register, ...shared } = sharedCalls();
  const pathOf = (file) => `/system/fonts/${file.name}`;
  const fileAt = (path) =>
    found(
      files.find((file) => pathOf(file) === path),
      path,
    );

  const describe = (file) =>
    file.faces.flatMap((face, collectionIndex) =>
      (face.instances.length > 0 ? [{ wght: 700 }, { wght: 400 }] : [{}]).map((axes) => ({
        path: pathOf(file),
        collectionIndex,
        axes,
        size: file.bytes.length,
        modifiedAt: file.modifiedAt,
      })),
    );

  return {
    ...shared,
    platform: 'android',
    listFaces: jest.fn(async () => [...files, ...files].flatMap(describe).reverse()),
    readFile: jest.fn(async (path, ranges) => {
      const { bytes } = fileAt(path);
      return ranges.map(({ offset, length }) => {
        if (offset + length > bytes.length) throw new Error('java.io.EOFException');
        return bytes.slice(offset, offset + length);
      });
    }),
    registerFace: jest.fn(async (alias, path, collectionIndex, settings) => {
      const axes = settings
        .split(',')
        .filter(Boolean)
        .map((setting) => found(/^\s*'(.{4})' (\S+)$/.exec(setting), `valid setting in ${settings}`))
        .map(([, tag, value]) => [tag, Number(value)]);
      return register(alias, fileAt(path).faces[collectionIndex], Object.fromEntries(axes));
    }),
    openDisplaySettings: jest.fn(async () => {}),
  };
}
