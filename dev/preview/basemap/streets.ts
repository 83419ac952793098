import { createShape, type Position } from './shapes';
import type { AreaKind, LineKind, Shape } from './types';

type Tags = Record<string, string | undefined>;

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: { type: string; ref: number }[]; tags?: Tags }
  | { type?: undefined };

const LINE_PATTERNS: [LineKind, RegExp][] = [
  ['highway', /^(motorway|trunk)/],
  ['avenue', /^(primary|secondary|tertiary)/],
  ['street', /^(residential|unclassified|living_street|pedestrian)$/],
  ['path', /^(service|footway|steps|path)$/],
];
const PARK_PATTERN = /\b(park|garden|grass|forest|wood|cemetery|village_green|pitch)\b/;

function getAreaKind({ natural, waterway, leisure, landuse, building }: Tags): AreaKind | null {
  if (natural === 'water' || waterway === 'riverbank') return 'water';
  if (building) return 'building';
  return PARK_PATTERN.test([natural, leisure, landuse].join(' ')) ? 'park' : null;
}

function getLineKind({ highway, tunnel }: Tags): LineKind | null {
  if (!highway || tunnel === 'yes') return null;
  return LINE_PATTERNS.find(([, pattern]) => pattern.test(highway))?.[0] ?? null;
}

/** Joins the member ways of a multipolygon, given as node ids, end to end into rings. */
function joinWays(ways: number[][]): number[][] {
  const remainingWays = [...ways];
  const rings: number[][] = [];
  for (let ring = remainingWays.pop(); ring; ring = remainingWays.pop()) {
    const endId = ring.at(-1);
    const nextIndex = remainingWays.findIndex((way) => way[0] === endId || way.at(-1) === endId);
    const [nextWay] = ring[0] === endId || nextIndex < 0 ? [] : remainingWays.splice(nextIndex, 1);
    if (nextWay) {
      remainingWays.push([...ring, ...(nextWay[0] === endId ? nextWay : [...nextWay].reverse())]);
    } else {
      rings.push(ring);
    }
  }
  return rings;
}

/** Reads streets, water, parks and buildings from a city-sized `.osm.pbf` extract. */
export async function readStreets(osmFile: string): Promise<Shape[]> {
  const { createOSMStream } = await import('osm-pbf-parser-node');
  const nodes = new Map<number, Position>();
  const ways = new Map<number, number[]>();
  const shapes: Shape[] = [];

  function addShape(kind: Shape['kind'] | null, rings: number[][]) {
    if (!kind || rings.length === 0) return;
    const positions = rings.map((ring) => ring.map((id) => nodes.get(id)).filter((node) => !!node));
    shapes.push(createShape(kind, positions, 9));
  }

  for await (const element of createOSMStream(osmFile) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') {
      nodes.set(element.id, [element.lon, element.lat]);
    } else if (element.type === 'way') {
      const tags = element.tags ?? {};
      ways.set(element.id, element.refs);
      addShape(getLineKind(tags) ?? getAreaKind(tags), [element.refs]);
    } else if (element.type === 'relation' && element.tags?.type === 'multipolygon') {
      const memberWays = element.members
        .map((member) => member.type === 'way' && ways.get(member.ref))
        .filter((way) => !!way);
      addShape(getAreaKind(element.tags), joinWays(memberWays));
    }
  }
  return shapes;
}
