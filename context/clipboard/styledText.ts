import type { Sample } from '@/context/coverage/types';
import type { StyledText } from '@/modules/font-catalog/types';

interface StyledSample {
  sample: Sample;
  font: { postScriptName: string; familyName: string; weight: number; width: number; italic: boolean };
  sizePt: number;
  /** #RRGGBB. */
  color: string;
}

/** RTF knows only regular and bold. */
const BOLD_FROM_WEIGHT = 600;

const HTML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '<br>',
};

const RTF_ESCAPES: Partial<Record<string, string>> = {
  '\\': '\\\\',
  '{': '\\{',
  '}': '\\}',
  '\n': '\\line ',
  '\t': '\\tab ',
};

const escapeHtml = (text: string) => text.replace(/[&<>"\n]/g, (character) => HTML_ESCAPES[character]);

const cssString = (text: string) =>
  `'${text.replace(/['\\\p{Control}]/gu, (character) => `\\${character.charCodeAt(0).toString(16)} `)}'`;

/** RTF is ASCII, and writes anything else as signed UTF-16 code units. */
const escapeRtf = (text: string) =>
  text.replace(/[\\{}]|[^ -~]/g, (unit) => RTF_ESCAPES[unit] ?? `\\u${(unit.charCodeAt(0) << 16) >> 16} `);

/** A bare semicolon would end the name. */
const rtfFontName = (name: string) => escapeRtf(name).replaceAll(';', "\\'3b");

function buildHtml(text: string, { sample, font, sizePt, color }: StyledSample): string {
  const style = [
    // The family comes first: office apps read one name only, and most know no PostScript names.
    `font-family:${cssString(font.familyName)},${cssString(font.postScriptName)}`,
    `font-weight:${font.weight}`,
    `font-stretch:${font.width}%`,
    `font-style:${font.italic ? 'italic' : 'normal'}`,
    `font-size:${sizePt}pt`,
    `color:${color}`,
    'white-space:pre-wrap',
  ].join(';');
  const span = `<span style="${escapeHtml(style)}">${escapeHtml(text)}</span>`;
  return `<meta charset="utf-8">${sample.rightToLeft ? `<div dir="rtl">${span}</div>` : span}`;
}

function buildRtf(text: string, { sample, font, sizePt, color }: StyledSample): string {
  const [red, green, blue] = [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
  return [
    '{\\rtf1\\ansi\\ansicpg1252\\uc0\\deff0',
    `{\\fonttbl{\\f0\\fnil\\fcharset0 ${rtfFontName(font.postScriptName)}`,
    `{\\*\\falt ${rtfFontName(font.familyName)}};}}`,
    `{\\colortbl;\\red${red}\\green${green}\\blue${blue};}`,
    sample.rightToLeft ? '\\pard\\rtlpar\\qr\\rtlch' : '\\pard',
    `\\f0\\fs${Math.round(sizePt * 2)}\\cf1`,
    font.weight >= BOLD_FROM_WEIGHT ? '\\b' : '',
    font.italic ? '\\i' : '',
    ` ${escapeRtf(text)}}`,
  ].join('');
}

export function buildStyledText(styled: StyledSample): StyledText {
  const plain = styled.sample.runs.map((run) => run.text).join('');
  return { html: buildHtml(plain, styled), rtf: buildRtf(plain, styled), plain };
}
