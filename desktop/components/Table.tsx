import {useRef, useState, type ReactNode} from 'react';

import type {ListingRow} from '@documents/reports/view';
import {useWords} from '../language';
import type {PagedListing} from '../listings/paged';
import {linkBehind, useRoute} from '../route';
import {Blank, NoMatch, type BlankProps} from './Blank';
import {useSearch} from './SearchBox';

const ROWS_IN_PAGE = 50;

type RowProps = Pick<PagedListing, 'columns'> & {row: Omit<ListingRow, 'key'>};

/** The wide cell holds the link, which the styles stretch over the row. */
function Row({columns, row: {cells, behind, isVoid}}: RowProps): ReactNode {
  return (
    <tr className={isVoid ? 'void' : undefined}>
      {cells.map(({text, tone = ''}, at) => {
        const {look = ''} = columns[at];
        const words = <bdi>{text}</bdi>;
        return (
          <td key={at} className={`${look} ${tone}`}>
            {behind && look === 'wide' ? (
              <a href={linkBehind(behind)}>{words}</a>
            ) : (
              words
            )}
          </td>
        );
      })}
    </tr>
  );
}

interface Props {
  listing: PagedListing;
  /** The page's own title says what it lists. */
  untitled?: boolean;
  empty?: BlankProps;
}

function PagedTable({listing, untitled}: Props): ReactNode {
  const t = useWords();
  const card = useRef<HTMLDivElement>(null);
  const [askedPage, setPage] = useState(0);
  const {title, columns, count, total} = listing;
  const lastPage = Math.ceil(count / ROWS_IN_PAGE) - 1;
  const page = Math.min(askedPage, lastPage);
  const from = page * ROWS_IN_PAGE;
  const to = Math.min(from + ROWS_IN_PAGE, count);

  function turn(by: number): void {
    setPage(page + by);
    card.current?.scrollIntoView();
  }

  return (
    <div ref={card} className="card table">
      <table aria-label={title}>
        {!untitled && <caption>{title}</caption>}
        <thead>
          <tr>
            {columns.map(({head, look}, at) => (
              <th key={at} scope="col" className={look}>
                {head}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {listing.rows(from, to).map(row => (
            <Row key={row.key} columns={columns} row={row} />
          ))}
        </tbody>
        {total && (
          <tfoot>
            <Row columns={columns} row={{cells: total, behind: null}} />
          </tfoot>
        )}
      </table>
      {lastPage > 0 && (
        <div className="pager">
          <span role="status" className="muted">
            {t('desktop.rowsShown', {from: from + 1, to, all: count})}
          </span>
          <button disabled={page === 0} onClick={() => turn(-1)}>
            {t('desktop.previous')}
          </button>
          <button disabled={page === lastPage} onClick={() => turn(1)}>
            {t('desktop.next')}
          </button>
        </div>
      )}
    </div>
  );
}

export function Table(props: Props): ReactNode {
  const search = useSearch();
  const choices = useRoute(route => route.choices);
  // Another search or period starts again from the first page.
  if (props.listing.count > 0)
    return <PagedTable key={JSON.stringify(choices)} {...props} />;
  return props.empty && (search ? <NoMatch /> : <Blank {...props.empty} />);
}
