import { COLORS } from '@/constants/colors';

/** In CSS pixels. A Letter page is 816 by 1056. */
export const SIZE = {
  body: 850,
  text: 12,
  line: 17,
  rowPadding: 9,
  head: 66,
  title: 62,
  figures: 88,
};

/** Each as a data URI. */
export interface Fonts {
  regular: string;
  bold: string;
}

const { main, soft, muted, brand, panel, chip, divider } = COLORS.light;

export const styles = (fonts: Fonts): string => `
@font-face { font-family: Report; src: url(${fonts.regular}); }
@font-face { font-family: Report; font-weight: 700; src: url(${fonts.bold}); }
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${main}; font: ${SIZE.text}px/${SIZE.line}px Report, sans-serif; overflow-wrap: anywhere;
  font-variant-numeric: tabular-nums; font-variant-ligatures: none; -webkit-text-size-adjust: none;
}
.page { position: relative; width: 816px; height: 1040px; padding: 44px 48px 0; }
.page + .page { break-before: page; }
header { display: flex; align-items: center; gap: 8px; height: 44px; padding-bottom: 12px; border-bottom: 2px solid ${brand}; color: ${muted}; }
header b { flex: 1; color: ${brand}; font-size: 18px; }
footer {
  position: absolute; left: 48px; right: 48px; bottom: 24px; display: flex; justify-content: space-between; gap: 24px;
  padding-top: 8px; border-top: 1px solid ${divider}; color: ${muted}; font-size: 10.5px;
}
h1 { height: ${SIZE.title}px; padding-top: 20px; font-size: 24px; line-height: 30px; }
h2 { padding: 22px 0 2px; font-size: 15px; }
.fact { display: flex; padding: 2px 0; }
.fact span:first-child { flex: 0 0 96px; color: ${muted}; }
.figures { display: flex; gap: 10px; height: ${SIZE.figures}px; padding-top: 16px; }
.figures div { flex: 1 1 auto; padding: 12px 14px; border-radius: 8px; background: ${panel}; color: ${soft}; white-space: nowrap; }
.figures b { display: block; color: ${brand}; font-size: 20px; line-height: 30px; }
.head { height: ${SIZE.head}px; }
.head .row { border-color: ${main}; color: ${muted}; }
.row { display: flex; gap: 12px; padding: 4px 0; border-bottom: 1px solid ${divider}; }
.row > * { flex: 1; }
.row > .label { flex: 0 0 210px; }
.row > .number { flex: 0 0 96px; text-align: right; }
.total { background: ${panel}; font-weight: 700; }
.code { display: inline-block; width: 30px; margin-right: 6px; border-radius: 4px; background: ${chip}; color: ${brand}; font-size: 10.5px; text-align: center; vertical-align: top; }
small { color: ${muted}; font-size: inherit; }
`;
