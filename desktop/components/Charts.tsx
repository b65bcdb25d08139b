import type {ReactNode} from 'react';

import type {Chart, RankChart, TimeChart} from '@documents/reports/view';

function Ranks({bars}: RankChart): ReactNode {
  return (
    <ul className="ranks">
      {bars.map(({label, figure, share, tone = ''}, at) => (
        <li key={at}>
          <bdi>{label}</bdi>
          <b>{figure}</b>
          <span className="track">
            {share > 0 && (
              <span
                className={`bar ${tone}`}
                style={{width: `${share * 100}%`}}
              />
            )}
          </span>
        </li>
      ))}
    </ul>
  );
}

function OverTime({title, legend, peak, steps, ticks}: TimeChart): ReactNode {
  return (
    <>
      <p className="legend">
        <span>{peak}</span>
        {legend.map(({name, tone}) => (
          <span key={name}>
            <span className={`bar ${tone}`} />
            {name}
          </span>
        ))}
      </p>
      <div role="img" aria-label={title} className="plot">
        {steps.map(({label, bars}) => (
          <div
            key={label}
            title={[
              label,
              ...bars.map((bar, at) => `${legend[at].name}: ${bar.figure}`),
            ].join('\n')}>
            {bars.map(({share, tone}) => (
              <span
                key={tone}
                className={`bar ${tone}`}
                style={{
                  height: `${share * 100}%`,
                  minHeight: share > 0 ? 2 : 0,
                }}
              />
            ))}
          </div>
        ))}
      </div>
      <p className={ticks.length === steps.length ? 'ticks centred' : 'ticks'}>
        {ticks.map(tick => (
          <span key={tick}>{tick}</span>
        ))}
      </p>
    </>
  );
}

/** Bars are laid out in rows, so a chart mirrors itself in Urdu. */
export function ChartCard({chart}: {chart: Chart}): ReactNode {
  return (
    <section className={`card chart-${chart.kind}`}>
      <h2>{chart.title}</h2>
      {chart.kind === 'ranks' ? <Ranks {...chart} /> : <OverTime {...chart} />}
    </section>
  );
}

export function Charts({charts}: {charts: Chart[]}): ReactNode {
  return (
    <div className="columns">
      {charts.map(chart => (
        <ChartCard key={chart.title} chart={chart} />
      ))}
    </div>
  );
}
