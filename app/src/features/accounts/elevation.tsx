import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const WIDTH = 560;
const GROUND = 316;
const BAY = 72;
const STOREY = 48;

const gridX = (line: number): number => 24 + line * BAY;
const levelY = (level: number): number => GROUND - level * STOREY;
const box = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const gridLines = repeat(6, (line) => `M${gridX(line)} 84V${GROUND}`);

const finishedWing = box(gridX(0), levelY(4) - 8, 2 * BAY, 4 * STOREY + 8);
const windows = repeat(4, (floor) =>
  repeat(4, (opening) => box(gridX(0) + 12 + opening * 33, levelY(floor + 1) + 10, 21, 27)),
);

const curtainWall = box(gridX(2), levelY(4) - 24, BAY, 4 * STOREY + 24);
const mullions =
  repeat(3, (index) => `M${gridX(2) + 18 * (index + 1)} ${levelY(4) - 24}V${GROUND}`) +
  repeat(4, (floor) => `M${gridX(2)} ${levelY(floor + 1)}h${BAY}m0 12h${-BAY}`);

/** The bare frame steps down towards the crane. */
const steel = [4, 3]
  .map((storeys, bay) =>
    repeat(storeys, (floor) => `M${gridX(3 + bay)} ${levelY(floor + 1)}h${BAY}v${STOREY}`),
  )
  .join('');
const bracing = repeat(3, (floor) => `M${gridX(4)} ${levelY(floor)}l36 -48l36 48`);

const crane =
  `M452 ${GROUND}V40l8 -34l8 34V${GROUND}M292 52H548V40H298zM460 6L340 40M460 6L536 40` +
  repeat(11, (panel) => `M452 ${GROUND - panel * 24}l16 -12l-16 -12`) +
  repeat(13, (panel) => `M298 52m${panel * 12} 0l6 -12l6 12`) +
  `M348 52V88l-20 14m20 -14l20 14${box(316, 102, 64, 5)}${box(516, 52, 26, 18)}`;

const earth = repeat(46, (stroke) => `M${12 + stroke * 12} ${GROUND}l-8 8`);

/** A building going up, drawn as an architect would, with one product picked out in red. */
export function Elevation(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.space}>
      <Svg
        viewBox={`0 0 ${WIDTH} ${GROUND + 10}`}
        preserveAspectRatio="xMidYMax meet"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={colors.ink} strokeLinejoin="round">
          <Path d={gridLines} stroke={colors.edge} strokeWidth={0.5} strokeDasharray="10 3 2 3" />
          <Path d={finishedWing} fill={colors.ground} strokeWidth={1.5} />
          <Path d={windows} strokeWidth={0.75} />
          <Path d={steel} strokeWidth={2} />
          <Path d={bracing + crane} strokeWidth={0.75} />
          <Path d={curtainWall} fill={colors.accent} stroke={colors.accent} strokeWidth={1.5} />
          <Path d={mullions} stroke={colors.onAccent} strokeWidth={0.75} />
          <Path d={earth} stroke={colors.edge} strokeWidth={0.75} />
          <Path d={`M0 ${GROUND}H${WIDTH}`} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ space: { flexGrow: 1, minHeight: 140 } });
