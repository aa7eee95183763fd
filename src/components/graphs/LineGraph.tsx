import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import {
  createScale,
  downsamplePoints,
  getExtent,
  listAxisTicks,
  type Extent,
  type GraphPoint,
} from './graphGeometry';

const HEIGHT = 148;
const MARGIN = { top: 10, right: 10, bottom: 24, left: 40 } as const;
const MAX_BUCKET_COUNT = 250;
const LABEL_PROPS = { fill: palette.muted, fontFamily: FONT_FAMILY.body, fontSize: FONT_SIZE.xs };

interface GraphMarker extends GraphPoint {
  readonly radius: number;
}

export interface AxisLabel {
  readonly x: number;
  readonly text: string;
  readonly anchor: 'start' | 'middle' | 'end';
}

interface LineGraphProps {
  /** The text alternative: what the graph shows, with its main figures. */
  readonly description: string;
  /** At least one, ordered by `x`. */
  readonly points: readonly GraphPoint[];
  /** The vertical axis covers at least this. */
  readonly minExtent: Extent;
  readonly xLabels: readonly AxisLabel[];
  readonly markers: readonly GraphMarker[];
  readonly markerColor: 'goldBright' | 'negative';
  /** The `x` of each dashed vertical line. */
  readonly dividers?: readonly number[];
  formatTick(value: number): string;
}

function GraphDrawing({
  width,
  points,
  minExtent,
  xLabels,
  markers,
  markerColor,
  dividers = [],
  formatTick,
}: LineGraphProps & { readonly width: number }): ReactNode {
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const drawnPoints = downsamplePoints(points, MAX_BUCKET_COUNT);
  const values = [...drawnPoints, ...markers].map((point) => point.y);
  const ticks = listAxisTicks(getExtent([minExtent.min, minExtent.max, ...values]));
  const xExtent = getExtent(drawnPoints.map((point) => point.x));
  const scaleX = createScale(xExtent, MARGIN.left, right);
  const scaleY = createScale(getExtent(ticks), bottom, MARGIN.top);

  const formatPoint = ({ x, y }: GraphPoint): string =>
    `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`;
  const formatGridLine = (value: number): string => `M${MARGIN.left} ${scaleY(value)}H${right}`;
  const formatDivider = (position: number): string =>
    `M${scaleX(position)} ${MARGIN.top}V${bottom}`;
  const formatMarker = ({ radius, ...center }: GraphMarker): string => {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${formatPoint(center)}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  };
  const baseline = Math.max(ticks[0], 0);
  const linePath = `M${drawnPoints.map(formatPoint).join('L')}`;

  // Each layer is one path, so that a long session does not mount thousands of native views.
  return (
    <Svg width={width} height={HEIGHT}>
      <G fill="none">
        <Path d={ticks.map(formatGridLine).join('')} stroke={palette.border} />
        <Path d={formatGridLine(baseline)} stroke={palette.goldBorder} />
        <Path
          d={dividers.map(formatDivider).join('')}
          stroke={palette.muted}
          strokeDasharray="3 4"
        />
        <Path
          d={`${linePath}V${scaleY(baseline)}H${scaleX(xExtent.min)}Z`}
          fill={palette.goldFaint}
        />
        <Path d={linePath} stroke={palette.gold} strokeWidth={1.75} strokeLinejoin="round" />
        <Path
          d={markers.map(formatMarker).join('')}
          fill={palette[markerColor]}
          stroke={palette.panel}
          strokeWidth={1.5}
        />
      </G>
      {ticks.map((tick) => (
        <Text key={tick} x={MARGIN.left - 8} y={scaleY(tick) + 4} textAnchor="end" {...LABEL_PROPS}>
          {formatTick(tick)}
        </Text>
      ))}
      {xLabels.map(({ x, text, anchor }) => (
        <Text key={x} x={scaleX(x)} y={HEIGHT - 5} textAnchor={anchor} {...LABEL_PROPS}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}

export function LineGraph(props: LineGraphProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={props.description}
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <GraphDrawing {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
