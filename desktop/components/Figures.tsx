import type {ReactNode} from 'react';

import type {LeadFigure} from '@documents/reports/view';

/** The first stands on the dark card. One with a link opens what is behind it. */
export function Figures({
  figures,
}: {
  figures: (LeadFigure & {link?: string})[];
}): ReactNode {
  return (
    <dl className="figures">
      {figures.map(({name, amount, tone, link}) => (
        <div key={name} className="card">
          <dt>{link ? <a href={link}>{name}</a> : name}</dt>
          <dd className={tone}>{amount}</dd>
        </div>
      ))}
    </dl>
  );
}
