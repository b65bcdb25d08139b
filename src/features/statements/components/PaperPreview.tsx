import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import type {AccountRow} from '@domain/accountRows';
import {directionOf} from '@domain/languages';
import type {Statement, Unpaid} from '@domain/statement';
import {Directed} from '@/components/ui/Directed';
import {PaperEnd, PaperTotals} from './PaperEnd';
import type {PaperProps} from './paperParts';
import {PaperEntry, PaperUnpaid} from './PaperRows';
import {PaperTop} from './PaperTop';

type Part =
  | {type: 'top' | 'totals' | 'end'}
  | {type: 'entry'; row: AccountRow}
  | ({type: 'unpaid'} & Unpaid);

const EDGES: Partial<Record<Part['type'], string>> = {
  top: 'rounded-t-xl border-t pt-4',
  end: 'mb-4 rounded-b-xl border-b pb-4',
};

function partsOf({rows, debt}: Statement): Part[] {
  return [
    {type: 'top'},
    ...rows.map((row): Part => ({type: 'entry', row})),
    {type: 'totals'},
    ...(debt?.unpaid ?? []).map((unpaid): Part => ({
      type: 'unpaid',
      ...unpaid,
    })),
    {type: 'end'},
  ];
}

function draw(part: Part, paper: PaperProps): ReactNode {
  switch (part.type) {
    case 'top':
      return <PaperTop {...paper} />;
    case 'entry':
      return <PaperEntry row={part.row} {...paper} />;
    case 'totals':
      return <PaperTotals {...paper} />;
    case 'unpaid':
      return <PaperUnpaid unpaid={part} {...paper} />;
    case 'end':
      return <PaperEnd {...paper} />;
  }
}

/** The statement as one long sheet in its reader's language. Only the parts in view are drawn. */
export function PaperPreview({
  header,
  ...paper
}: PaperProps & {header: ReactElement}): ReactNode {
  const parts = useMemo(() => partsOf(paper.statement), [paper.statement]);
  return (
    <FlashList
      // The paper has no control of its own, and a keyboard must still scroll it.
      tabIndex={0}
      data={parts}
      ListHeaderComponent={header}
      getItemType={part => part.type}
      keyExtractor={part =>
        'row' in part ? `${part.type} ${part.row.entryId}` : part.type
      }
      renderItem={({item: part}) => (
        <View
          className={`mx-5 border-x border-border bg-white px-4 ${EDGES[part.type] ?? ''}`}>
          <Directed direction={directionOf(paper.wording.language)}>
            {draw(part, paper)}
          </Directed>
        </View>
      )}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
