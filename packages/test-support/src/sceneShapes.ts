/** The SVG elements of a generated scene. */
import type { Point, Quad } from '@paperdesk/contracts';

import type { Random } from './random';

/** Maps the plane of the desk, in which the page is the unit square, to pixels. */
export type ProjectPoint = (u: number, v: number) => Point;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: Math.floor(count) }, (_, index) => drawShape(index)).join('');
}

export function formatColor(random: Random, level: number, spread: number): string {
  return `rgb(${[0, 1, 2].map(() => Math.round(level + random(-spread, spread))).join()})`;
}

export function getRectQuad(
  projectPoint: ProjectPoint,
  u: number,
  v: number,
  width: number,
  height: number,
): Quad {
  return [
    projectPoint(u, v),
    projectPoint(u + width, v),
    projectPoint(u + width, v + height),
    projectPoint(u, v + height),
  ];
}

export function drawPolygon(points: readonly Point[], color: string): string {
  return `<polygon points="${points.join(' ')}" fill="${color}"/>`;
}

/** Draws a plain, grained, tiled or speckled surface. */
export function drawDesk(random: Random, color: string): string {
  const tileSize = random(90, 260);
  const textures = [
    '',
    repeatShape(160, () => {
      const path = `M-600,${random(-600, 1500)} q1000,${random(-50, 50)} 2200,${random(-30, 30)}`;
      return `<path d="${path}" fill="none" stroke="#210" stroke-width="${random(1, 14)}" stroke-opacity="${random(0.01, 0.1)}"/>`;
    }),
    repeatShape(24, (index) => {
      const offset = index * tileSize - 600;
      return `<path d="M-600,${offset} h2200 M${offset},-600 v2200" stroke="black" stroke-width="${tileSize / 18}" stroke-opacity="0.25"/>`;
    }),
    repeatShape(
      900,
      () =>
        `<circle cx="${random(-200, 1200)}" cy="${random(-200, 1200)}" r="${random(2, 12)}" fill-opacity="${random(0, 0.15)}"/>`,
    ),
  ];
  const texture = textures[Math.floor(random(0, textures.length))] ?? '';
  return `<rect width="100%" height="100%" fill="${color}"/><g transform="rotate(${random(0, 180)} 420 420)">${texture}</g>`;
}

/** Draws a table edge, an underlay, and books, notes, pens and cups around it. */
export function drawClutter(random: Random, projectPoint: ProjectPoint): string {
  const pickColor = (): string => formatColor(random, random(40, 200), 40);
  const tableEdge = drawPolygon(
    getRectQuad(projectPoint, -1, random(-0.7, -0.55), 3, 0.5),
    pickColor(),
  );
  const underlayQuad = getRectQuad(
    projectPoint,
    random(-0.15, -0.04),
    random(-0.12, -0.04),
    1.2,
    1.16,
  );
  const underlay =
    random(0, 1) < 0.3 ? drawPolygon(underlayQuad, formatColor(random, random(50, 130), 45)) : '';
  const objects = repeatShape(random(5, 12), (index) => {
    const [angle, distance] = [random(0, 2 * Math.PI), random(0.6, 1)];
    const [x, y] = projectPoint(0.5 + distance * Math.cos(angle), 0.5 + distance * Math.sin(angle));
    const shapes = [
      `rect x="-70" y="-90" width="${random(80, 240)}" height="${random(100, 300)}"`,
      `rect x="-120" width="${random(180, 320)}" height="${random(8, 20)}" rx="5"`,
      `circle r="${random(25, 70)}"`,
    ];
    return `<${shapes[index % shapes.length]} fill="${pickColor()}" transform="translate(${x} ${y}) rotate(${random(0, 180)})"/>`;
  });
  return tableEdge + underlay + objects;
}

/** Draws lines of words, and on some pages a picture or a letterhead band. */
export function drawPrint(random: Random, projectPoint: ProjectPoint): string {
  const [margin, lineHeight] = [random(0.05, 0.13), random(0.018, 0.04)];
  const inkColor = formatColor(random, random(40, 130), 8);
  const text = repeatShape((random(0.5, 1) * (1 - 2 * margin)) / lineHeight, (lineIndex) =>
    repeatShape(Math.min(10, random(4, 24)), (wordIndex) => {
      const wordPitch = (1 - 2 * margin) / 10;
      const [u, v] = [margin + wordIndex * wordPitch, margin + lineIndex * lineHeight];
      return drawPolygon(
        getRectQuad(projectPoint, u, v, wordPitch * random(0.6, 0.92), 0.35 * lineHeight),
        inkColor,
      );
    }),
  );
  const figures = [
    getRectQuad(
      projectPoint,
      margin,
      random(0.2, 0.55),
      random(0.3, 1 - 2 * margin),
      random(0.15, 0.3),
    ),
    getRectQuad(projectPoint, 0.03, 0.03, 0.94, random(0.05, 0.12)),
  ].filter(() => random(0, 1) < 0.3);
  return (
    text +
    figures.map((quad) => drawPolygon(quad, formatColor(random, random(60, 170), 50))).join('')
  );
}

/** Draws the shadow of a phone or an arm, which falls on both the page and the desk. */
export function drawShadow(random: Random, projectPoint: ProjectPoint): string {
  const [x, y] = projectPoint(random(0.2, 0.8), random(0.2, 0.8));
  const shape = `width="1200" height="${random(200, 700)}" rx="50" fill-opacity="${random(0.25, 0.6)}"`;
  const transform = `translate(${x} ${y}) rotate(${random(0, 360)})`;
  const filter = `<filter id="penumbra"><feGaussianBlur stdDeviation="${random(2, 20)}"/></filter>`;
  return `${filter}<g filter="url(#penumbra)"><rect ${shape} transform="${transform}"/></g>`;
}
