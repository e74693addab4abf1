import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import type { Departure } from '../../../domain/usualDepartures';
import { colors, fonts, numberSizes, spacing, typography } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

const MAX_BAR_HEIGHT_DP = 96;
/** The height of the mark for a departure without history. */
const MIN_BAR_HEIGHT_DP = 2;
const BAR_WIDTH_RATIO = 0.82;
const BAR_RADIUS_DP = 4;
const BASELINE_Y = MAX_BAR_HEIGHT_DP + numberSizes.xs + spacing.xs;
const AXIS_LABEL_Y = BASELINE_Y + typography.caption.lineHeight;
const HEIGHT_DP = AXIS_LABEL_Y + spacing.xs;
/** "Now" would touch the first time label when it is under one of this many first bars. */
const FIRST_LABEL_BAR_COUNT = 3;

const AXIS_LABEL_PROPS = {
  y: AXIS_LABEL_Y,
  fontFamily: fonts.regular,
  fontSize: typography.caption.fontSize,
  fill: colors.textMuted,
};

interface DepartureChartProps {
  departures: Departure[];
  nowMs: number;
  betterDepartureMs: number | undefined;
}

/** One bar for each departure, from zero. Now and the better departure are coloured and numbered. */
export function DepartureChart({
  departures,
  nowMs,
  betterDepartureMs,
}: DepartureChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const maxMinutes = Math.max(...departures.map(({ minutes }) => minutes ?? 0));
  const nowIndex = departures.findIndex(({ timeMs }) => timeMs === nowMs);
  const timeLabels = departures.map(({ timeMs }) => formatTime(timeMs));
  const description = departures
    .slice(nowIndex)
    .flatMap(({ timeMs, minutes }) =>
      minutes === null ? [] : t('commute.usual.bar', { time: formatTime(timeMs), minutes }),
    )
    .join(', ');

  /** The width of `barCount` bars, with their gaps. */
  function getWidth(barCount: number): string {
    return `${(100 * barCount) / departures.length}%`;
  }

  function renderBar({ timeMs, minutes }: Departure, index: number): ReactElement {
    const height =
      minutes === null ? MIN_BAR_HEIGHT_DP : (MAX_BAR_HEIGHT_DP * minutes) / maxMinutes;
    const betterColor = timeMs === betterDepartureMs ? colors.success : undefined;
    const highlightColor = index === nowIndex ? colors.accent : betterColor;
    return (
      <Fragment key={timeMs}>
        <Rect
          x={getWidth(index + (1 - BAR_WIDTH_RATIO) / 2)}
          y={BASELINE_Y - height}
          width={getWidth(BAR_WIDTH_RATIO)}
          height={height}
          rx={BAR_RADIUS_DP}
          fill={highlightColor ?? colors.chartBar}
        />
        {highlightColor && minutes !== null && (
          <SvgText
            x={getWidth(index + 0.5)}
            y={BASELINE_Y - height - spacing.xs}
            textAnchor="middle"
            fontFamily={fonts.numeric}
            fontSize={numberSizes.xs}
            fill={betterColor ?? colors.text}
          >
            {minutes}
          </SvgText>
        )}
      </Fragment>
    );
  }

  return (
    <View accessible role="img" aria-label={t('commute.usual.chart', { description })}>
      <Svg width="100%" height={HEIGHT_DP}>
        {departures.map(renderBar)}
        {nowIndex >= FIRST_LABEL_BAR_COUNT && (
          <SvgText {...AXIS_LABEL_PROPS} x={0}>
            {timeLabels[0]}
          </SvgText>
        )}
        <SvgText
          {...AXIS_LABEL_PROPS}
          x={nowIndex === 0 ? 0 : getWidth(nowIndex + 0.5)}
          textAnchor={nowIndex === 0 ? 'start' : 'middle'}
          fontFamily={fonts.bold}
          fill={colors.accent}
        >
          {t('commute.usual.now')}
        </SvgText>
        <SvgText {...AXIS_LABEL_PROPS} x="100%" textAnchor="end">
          {timeLabels.at(-1)}
        </SvgText>
      </Svg>
    </View>
  );
}
