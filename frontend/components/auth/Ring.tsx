import { useId, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, G, Line, Polygon, Polyline, RadialGradient, Stop } from 'react-native-svg';

import { fixedColors } from '@/components/theme';

type Point = readonly [x: number, y: number];

const left: Point = [50, 232];
const back: Point = [300, 140];
const right: Point = [550, 232];
const front: Point = [300, 336];
const ROPES = [30, 56, 82];
const POST = 96;
const APRON = 26;

const raised = (corners: Point[], height = 0): string =>
  corners.map(([x, y]) => `${x},${y - height}`).join(' ');

const post = ([x, y]: Point, color: string): ReactNode => (
  <Line x1={x} y1={y} x2={x} y2={y - POST} stroke={color} strokeWidth={9} strokeLinecap="round" />
);

const ropes = (corners: Point[], opacity: number): ReactNode => (
  <G fill="none" stroke={fixedColors.forestAccent} strokeWidth={2.5} strokeOpacity={opacity}>
    {ROPES.map((height) => (
      <Polyline key={height} points={raised(corners, height)} />
    ))}
  </G>
);

/** A ring under its spotlight, with the red and the blue corner. */
export function Ring(): ReactNode {
  const { forestAccent: green, forestMuted, redCorner, blueCorner } = fixedColors;
  // A hidden screen beneath holds a ring too, and a browser draws nothing from a hidden gradient.
  const spotlight = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 20 600 360">
      <Defs>
        <RadialGradient id={spotlight}>
          <Stop offset={0} stopColor={green} stopOpacity={0.4} />
          <Stop offset={1} stopColor={green} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G fill={green}>
        <Polygon
          points={`${raised([left, front, right])} ${raised([right, front, left], -APRON)}`}
          fillOpacity={0.2}
        />
        <Polygon points={raised([left, back, right, front])} fillOpacity={0.09} />
      </G>
      <Ellipse cx={300} cy={232} rx={230} ry={96} fill={`url(#${spotlight})`} />
      {ropes([left, back, right], 0.35)}
      {post(back, forestMuted)}
      {ropes([left, front, right], 0.85)}
      {post(left, redCorner)}
      {post(right, blueCorner)}
      {post(front, fixedColors.onForest)}
    </Svg>
  );
}
