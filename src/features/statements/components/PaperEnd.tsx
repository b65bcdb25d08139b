import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {balanceFigure} from '@documents/balanceWords';
import {qrCode} from '@documents/qrCode';
import {ageingInWords} from '@documents/statement/summaryWords';
import type {Wording} from '@documents/wording';
import type {HowToPay} from '@domain/howToPay';
import {Text} from '@/components/ui/Text';
import {colors} from '@/theme/colors';
import {FigureLines, PaperLine, type PaperProps} from './paperParts';

/** What stands between the entries and the bills still unpaid. */
export function PaperTotals({
  statement: {rows, closing, debt},
  wording,
}: PaperProps): ReactNode {
  const {t} = wording;
  return (
    <>
      <PaperLine
        title={t('paper.closing')}
        amount={balanceFigure(closing, wording)}
        detail={rows.length === 0 ? t('paper.noEntries') : undefined}
      />
      {debt && (
        <View className="gap-1.5 pt-4">
          <Text size="tag" tone="muted">
            {t('paper.ageing')}
          </Text>
          <FigureLines figures={ageingInWords(debt, wording)} />
          <Text size="tag" tone="muted" className="mt-2.5">
            {t('paper.unpaid')}
          </Text>
        </View>
      )}
    </>
  );
}

function Payment({
  howToPay: {amount, ways, upiLink},
  wording: {t, format},
}: {
  howToPay: HowToPay;
  wording: Wording;
}): ReactNode {
  const code = upiLink === null ? null : qrCode(upiLink);
  return (
    <View className="gap-0.5 rounded-xl border border-border p-3">
      <Text size="tag" tone="muted">
        {t('paper.howToPay')}
      </Text>
      <Text size="caption">
        {t(ways.length > 0 ? 'paper.atShopOr' : 'paper.atShop')}
      </Text>
      {ways.map((way, at) => (
        <Text key={at} size="label">
          {format.parts(way.name, way.payTo)}
        </Text>
      ))}
      {code && (
        <View className="items-center">
          <Svg
            aria-hidden
            width={180}
            height={180}
            viewBox={`0 0 ${code.size} ${code.size}`}>
            <Path d={code.path} fill={colors.ink} />
          </Svg>
          <Text size="caption" tone="muted">
            {t('paper.scanToPay', {amount: format.money(amount)})}
          </Text>
        </View>
      )}
    </View>
  );
}

/** How to pay, and the shop's closing line. */
export function PaperEnd({statement, wording}: PaperProps): ReactNode {
  const {shop, howToPay} = statement;
  return (
    <View className="gap-3 pt-4">
      {howToPay && <Payment howToPay={howToPay} wording={wording} />}
      {shop.closingLine ? (
        <Text size="caption" tone="muted" className="text-center">
          {wording.typed(shop.closingLine)}
        </Text>
      ) : null}
    </View>
  );
}
