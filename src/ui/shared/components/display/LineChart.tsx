import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import type { Tone } from '@ui/shared/theme/palette';
import { FONTS } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

const MARGIN = { top: 8, right: 8, bottom: 22, left: 30 };
const LABEL_FONT_SIZE = 11;
const MAX_CENTERED_EDGE_LABEL_LENGTH = 2;

interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps {
  'aria-label': string;
  series: { tone: Tone; points: ChartPoint[] }[];
  /** Ascending. The first and last tick of each axis are its range. */
  xTicks: { value: number; label: string }[];
  yTicks: number[];
  /** "markers" marks every point; "area" fills below the line and marks the last point. */
  variant: 'markers' | 'area';
  height?: number;
}

function createScale(ticks: number[], start: number, end: number) {
  const minimum = Math.min(...ticks);
  const range = Math.max(...ticks) - minimum;
  return (value: number) => start + (end - start) * (range > 0 ? (value - minimum) / range : 0.5);
}

function getLabelAnchor(label: string, index: number, tickCount: number) {
  if (tickCount === 1 || label.length <= MAX_CENTERED_EDGE_LABEL_LENGTH) {
    return 'middle';
  }
  if (index === 0) {
    return 'start';
  }
  return index === tickCount - 1 ? 'end' : 'middle';
}

export function LineChart({
  series,
  xTicks,
  yTicks,
  variant,
  height = 160,
  ...viewProps
}: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const scaleX = createScale(
    xTicks.map(tick => tick.value),
    MARGIN.left,
    right,
  );
  const scaleY = createScale(yTicks, bottom, MARGIN.top);
  const labelProps = {
    fill: palette.textSecondary,
    fontFamily: FONTS.medium,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <View
      accessible
      role="img"
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      {...viewProps}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {yTicks.map(tick => (
            <G key={tick}>
              <Line
                x1={MARGIN.left}
                x2={right}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={palette.border}
              />
              <Text
                transform={`translate(0 ${scaleY(tick) + LABEL_FONT_SIZE / 3})`}
                {...labelProps}
              >
                {String(tick)}
              </Text>
            </G>
          ))}
          {xTicks.map(({ value, label }, index) => (
            <Text
              key={value}
              transform={`translate(${scaleX(value)} ${height - LABEL_FONT_SIZE / 3})`}
              textAnchor={getLabelAnchor(label, index, xTicks.length)}
              {...labelProps}
            >
              {label}
            </Text>
          ))}
          {series.map(({ tone, points }) => (
            <SeriesLine
              key={tone}
              color={palette[tone]}
              variant={variant}
              baselineY={bottom}
              points={points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }))}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

interface SeriesLineProps {
  points: ChartPoint[];
  color: string;
  variant: LineChartProps['variant'];
  baselineY: number;
}

function SeriesLine({ points, color, variant, baselineY }: SeriesLineProps) {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) {
    return null;
  }
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const markers = variant === 'markers' ? points : [last];

  return (
    <G>
      {variant === 'area' && (
        <Polygon
          points={`${first.x},${baselineY} ${coordinates} ${last.x},${baselineY}`}
          fill={color}
          fillOpacity={0.12}
        />
      )}
      <Polyline
        points={coordinates}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />
      ))}
    </G>
  );
}
