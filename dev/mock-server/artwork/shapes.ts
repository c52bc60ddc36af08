/** A convex or concave polygon. Every drawing that is needed both as SVG and as pixels consists of these. */
export type Shape = { points: [number, number][]; color: string; opacity?: number };

const ELLIPSE_VERTEX_COUNT = 32;

/** `coordinates` alternates x and y. */
export function createPolygon(coordinates: number[], color: string, opacity?: number): Shape {
  const points = coordinates.flatMap((x, index): Shape['points'] => index % 2 === 0 ? [[x, coordinates[index + 1] ?? 0]] : []);
  return { points, color, opacity };
}

export function createRectangle([x, y, width, height]: [number, number, number, number], color: string, opacity?: number): Shape {
  return createPolygon([x, y, x + width, y, x + width, y + height, x, y + height], color, opacity);
}

export function createEllipse([x, y, radiusX, radiusY = radiusX]: [number, number, number, number?], color: string, opacity?: number): Shape {
  const points = Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index): [number, number] => {
    const angle = 2 * Math.PI * index / ELLIPSE_VERTEX_COUNT;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
  return { points, color, opacity };
}

export function rotateShape(shape: Shape, angle: number, [centerX, centerY]: [number, number]): Shape {
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const points = shape.points.map(([x, y]): [number, number] =>
    [centerX + (x - centerX) * cosine - (y - centerY) * sine, centerY + (x - centerX) * sine + (y - centerY) * cosine]);
  return { ...shape, points };
}

export function drawShapes(shapes: Shape[]): string {
  return shapes.map(({ points, color, opacity = 1 }) =>
    `<polygon points="${points.flat().map(value => Number(value.toFixed(1))).join(' ')}" fill="${color}" opacity="${opacity}"/>`).join('');
}
