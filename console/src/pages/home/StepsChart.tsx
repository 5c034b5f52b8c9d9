import {colors, type DailyStatistics} from '@village-walk/core';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import {texts} from '../../locales';
import {formatDay, formatNumber, formatShortDay} from '../../locales/format';

const axis = {
  axisLine: false,
  tickLine: false,
  tick: {fill: colors.secondaryText, fontSize: 14},
};

export function StepsChart({days}: {days: DailyStatistics[]}) {
  const t = texts().home;
  return (
    <BarChart
      responsive
      width="100%"
      height={300}
      data={days}
      aria-label={t.chart}>
      <CartesianGrid vertical={false} stroke={colors.line} />
      <XAxis
        {...axis}
        dataKey="date"
        tickFormatter={formatShortDay}
        minTickGap={32}
      />
      <YAxis {...axis} tickFormatter={formatNumber} width="auto" />
      <Tooltip
        cursor={{fill: colors.row}}
        itemStyle={{color: colors.navy}}
        labelFormatter={date => formatDay(String(date))}
        formatter={steps => formatNumber(Number(steps))}
      />
      <Bar
        dataKey="meanSteps"
        name={t.meanSteps}
        fill={colors.grid[2]}
        radius={[6, 6, 0, 0]}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
