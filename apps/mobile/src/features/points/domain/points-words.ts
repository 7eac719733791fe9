export function formatPoints(points: number): string {
  return points.toLocaleString('en-AU');
}

export function countPoints(points: number): string {
  return `${formatPoints(points)} ${points === 1 ? 'point' : 'points'}`;
}
