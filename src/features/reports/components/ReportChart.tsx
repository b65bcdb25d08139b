import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Chart, RankChart, TimeChart} from '@documents/reports/view';
import {Text} from '@/components/ui/Text';

const FILLS = {
  good: 'bg-good',
  bad: 'bg-bad',
  late: 'bg-accent',
  plain: 'bg-accent-light',
};

function Ranks({bars}: RankChart): ReactNode {
  return bars.map(({label, figure, share, tone}, at) => (
    <View key={at} accessible className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text size="caption" tone="label" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text size="label">{figure}</Text>
      </View>
      <View className="h-2 flex-row rounded-full bg-pressed">
        {share > 0 && (
          <View
            className={`min-w-2 rounded-full ${FILLS[tone ?? 'plain']}`}
            style={{width: `${share * 100}%`}}
          />
        )}
      </View>
    </View>
  ));
}

function OverTime({title, legend, peak, steps, ticks}: TimeChart): ReactNode {
  return (
    <View className="gap-1">
      <Text size="tag" tone="muted">
        {peak}
      </Text>
      <View
        accessible
        role="img"
        aria-label={title}
        className="h-32 flex-row border-y border-border">
        {steps.map(step => (
          <View
            key={step.label}
            className="flex-1 flex-row items-end justify-center">
            {step.bars.map(({share, tone}) => (
              <View
                key={tone}
                className={`w-2/5 max-w-8 rounded-t-sm ${FILLS[tone ?? 'plain']}`}
                style={{
                  height: `${share * 100}%`,
                  minHeight: share > 0 ? 2 : 0,
                }}
              />
            ))}
          </View>
        ))}
      </View>
      <View
        className={`flex-row gap-2 ${ticks.length === steps.length ? 'justify-around' : 'justify-between'}`}>
        {ticks.map(tick => (
          <Text
            key={tick}
            size="tag"
            tone="muted"
            className="shrink text-center">
            {tick}
          </Text>
        ))}
      </View>
      <View className="mt-1 flex-row gap-4">
        {legend.map(({name, tone}) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${FILLS[tone]}`} />
            <Text size="caption" tone="muted">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Bars are laid out in rows, so a chart mirrors itself in Urdu. */
export function ReportChart({chart}: {chart: Chart}): ReactNode {
  return (
    <View className="gap-2.5">
      <Text size="label">{chart.title}</Text>
      {chart.kind === 'ranks' ? <Ranks {...chart} /> : <OverTime {...chart} />}
    </View>
  );
}
