import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {inPlainText} from '@documents/receipt/plainText';
import {ROLLS, type Receipt, type RollWidth} from '@documents/receipt/rows';
import {ReceiptPicture} from '@/components/printing/ReceiptPicture';
import {Chips} from '@/components/ui/Chips';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {useWords} from '@/hooks/useWords';
import type {TypedPrinter} from '../printerForm';

const WIDTHS: RollWidth[] = [58, 80];
/** The unprinted edge of a roll, in dots. */
const EDGE = 28;

/** The roll's width, over the receipt as it would come out. Both widths are drawn to one scale. */
export function PaperChoice({receipt}: {receipt: Receipt}): ReactNode {
  const t = useWords();
  const {field} = useController<TypedPrinter, 'widthMm'>({name: 'widthMm'});
  const [room, setRoom] = useState(0);
  const dot = room / (ROLLS[80].dots + 4 * EDGE);

  return (
    <>
      <SectionTitle title={t('printing.paper')} />
      <Chips
        label={t('printing.paper')}
        choices={WIDTHS.map(width => ({
          value: width,
          label: t('printing.millimetres', {width}),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <View
        className="items-center rounded-2xl bg-border py-4"
        onLayout={event => setRoom(event.nativeEvent.layout.width)}>
        {room > 0 && (
          <View className="bg-white" style={{padding: EDGE * dot}}>
            <ReceiptPicture
              receipt={inPlainText(receipt) ?? receipt}
              width={field.value}
              dot={dot}
            />
          </View>
        )}
      </View>
    </>
  );
}
