import type {ReactNode} from 'react';
import {View} from 'react-native';

import {balanceFigure} from '@documents/balanceWords';
import {
  asOfWords,
  pastDueWords,
  standing,
  sumInWords,
} from '@documents/statement/summaryWords';
import {Letterhead} from '@/components/shop/Letterhead';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import {FigureLines, PaperLine, type PaperProps} from './paperParts';

/** From the letterhead down to the balance brought forward. */
export function PaperTop({statement, wording}: PaperProps): ReactNode {
  const {shop, party, period, madeOn, opening, closing, balanceToday} =
    statement;
  const {t, format} = wording;
  const balance = standing(statement, closing, wording);
  const pastDue = pastDueWords(statement, wording);
  const asOf = asOfWords(statement, wording);
  const today =
    balanceToday === null ? null : standing(statement, balanceToday, wording);
  return (
    <>
      <View className="gap-3 pb-1">
        <Letterhead shop={shop} wording={wording} />
        <View>
          <Text size="label">
            {t('paper.statementFor', {name: party.name})}
          </Text>
          <Text size="caption" tone="muted">
            {format.period(period)}
          </Text>
        </View>
        <View accessible className="rounded-xl bg-accent-wash p-3">
          <Text size="label">{balance.name}</Text>
          <Figure size="hero">{balance.amount}</Figure>
          {pastDue !== null && (
            <Text size="label" tone="late">
              {pastDue}
            </Text>
          )}
          {asOf !== null && (
            <Text size="caption" tone="label">
              {asOf}
            </Text>
          )}
        </View>
        <FigureLines figures={sumInWords(statement, wording)} />
        {today && (
          <View accessible className="rounded-xl bg-accent-wash p-3">
            <Text size="tag" tone="label">
              {t('paper.today', {day: format.fullDay(madeOn)})}
            </Text>
            <Text size="label">{today.name}</Text>
            <Figure>{today.amount}</Figure>
          </View>
        )}
      </View>
      <PaperLine
        title={t('paper.broughtForward')}
        detail={format.day(period.from)}
        amount={balanceFigure(opening, wording)}
      />
    </>
  );
}
