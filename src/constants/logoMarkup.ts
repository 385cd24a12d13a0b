// The logo as SVG text, for the PDF and the icon files.
import { COLORS } from './colors';
import { LOGO } from './logo';

const { fill, onFill, plate } = COLORS.light;
const { side, cornerRadius, edges, centerLine } = LOGO;

export const LOGO_VIEW_BOX = `0 0 ${side} ${side}`;

export const logoTile = (radius: number = cornerRadius): string =>
  `<rect width="${side}" height="${side}" rx="${radius}" fill="${fill}"/>`;

export const logoRoad = (scale = 1, lineColor: string = plate): string => `
  <g fill="none" stroke-linecap="round" transform-origin="center" transform="scale(${scale})">
    <path d="${edges.path}" stroke="${onFill}" stroke-width="${edges.width}"/>
    <path d="${centerLine.path}" stroke="${lineColor}" stroke-width="${centerLine.width}"
      stroke-dasharray="${centerLine.dashes}"/>
  </g>`;
