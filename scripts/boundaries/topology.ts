import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { UNITS_PER_DEGREE } from '@/rules/boundaries/polyline';
import { UNKNOWN } from '@/rules/jurisdictions';
import type { Jurisdiction } from '@/rules/jurisdictions';

import type { Outline } from './sources';

const MAPSHAPER = 'mapshaper@0.8.14';
// Larger than any gap that the outlines enclose; the largest is 53 km² of Mississippi Sound.
const FILL_GAPS = 'gap-fill-area=100km2';
const CLEAN = ['-clean', FILL_GAPS, 'sliver-control=0', 'overlap-rule=min-area'];

// Metres that the line between shapes A and B may move. The bytes go to the lines that trucks
// cross, and not to limits at sea, Nunavut's shores or the Mackenzie Mountains.
const IS_REMOTE = '!B || /NU|NT,YT|YT,NT/.test([A.code, B.code].join())';
const TOLERANCE = `(${IS_REMOTE}) ? 100 : 10`;

export type Vertex = [x: number, y: number];

/** A stretch of boundary with one jurisdiction on each hand all the way. */
export interface Border {
  left: Jurisdiction;
  right: Jurisdiction;
  vertices: Vertex[];
}

interface TopoJson {
  arcs: [lon: number, lat: number][][];
  objects: Record<
    string,
    { geometries: { arcs: (number | number[])[][]; properties: { code: Jurisdiction } }[] }
  >;
}

function cleanAndSimplify(outlines: Outline[], cwd: string): TopoJson {
  const write = (file: string, features: Outline[]): void =>
    writeFileSync(join(cwd, file), JSON.stringify({ type: 'FeatureCollection', features }));
  write('all.json', outlines);
  write(
    'north.json',
    outlines.filter(({ properties }) => properties.code !== 'MX'),
  );

  const mapshaper = (...commands: string[][]): void => {
    const args = ['exec', '--yes', '--', MAPSHAPER, ...commands.flat()];
    execFileSync('npm', args, { cwd, stdio: 'inherit' });
  };

  // Mexico's outline is older and coarser than the states'. It is drawn as the whole continent and
  // loses every overlap, which leaves the states' own southern line as the border.
  mapshaper(
    ['-i', 'all.json'],
    ['-dissolve', FILL_GAPS],
    ['-each', 'code = "MX"'],
    ['-o', 'continent.json'],
  );
  // The smaller shape wins an overlap, which keeps exclaves such as New York's Liberty Island.
  mapshaper(['-i', 'north.json'], CLEAN, ['-o', 'states.json']);
  // The sea limits of these two are drawn so tight that they cut off headlands and coastal towns.
  mapshaper(
    ['-i', 'states.json'],
    ['-filter', 'code == "NL" || code == "PE"'],
    ['-buffer', '3km'],
    ['-erase', 'states.json'],
    ['-o', 'coasts.json'],
  );
  mapshaper(
    ['-i', 'states.json', 'coasts.json', 'continent.json', 'combine-files'],
    ['-merge-layers', 'name=map'],
    CLEAN,
    ['-dissolve', 'code'],
    ['-o', 'exact.json'],
  );
  mapshaper(
    ['-i', 'exact.json'],
    ['-lines', `each=tolerance = ${TOLERANCE}`, '+', 'name=lines'],
    ['-simplify', 'dp', 'variable', 'interval=tolerance', 'target=lines'],
    ['-o', 'simple.json', 'target=exact', `precision=${1 / UNITS_PER_DEGREE}`],
  );
  mapshaper(['-i', 'simple.json'], CLEAN, ['-o', 'map.json', 'format=topojson', 'no-quantization']);

  return JSON.parse(readFileSync(join(cwd, 'map.json'), 'utf8'));
}

const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

/** Turns outlines that overlap and leave slivers into borders that two neighbours share. */
export function buildBorders(outlines: Outline[], workFolder: string): Border[] {
  const { arcs, objects } = cleanAndSimplify(outlines, workFolder);
  const borders = arcs.map((arc): Border => ({
    left: UNKNOWN,
    right: UNKNOWN,
    vertices: arc
      .map(([lon, lat]): Vertex => [toUnits(lon), toUnits(lat)])
      .filter((vertex, i, all) => i === 0 || String(vertex) !== String(all[i - 1])),
  }));
  // A TopoJSON ring keeps its inside on the right, and names an arc that it runs backwards as ~arc.
  for (const shape of Object.values(objects)[0].geometries) {
    for (const arc of shape.arcs.flat(2)) {
      if (arc >= 0) borders[arc].right = shape.properties.code;
      else borders[~arc].left = shape.properties.code;
    }
  }
  return borders.filter(({ left, right, vertices }) => left !== right && vertices.length > 1);
}
