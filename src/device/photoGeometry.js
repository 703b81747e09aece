/** The size whose longer side is at most `edge`. A small picture is never enlarged. */
export function fitWithin({ width, height }, edge) {
  const scale = Math.min(1, edge / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function centreSquare({ width, height }) {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}
