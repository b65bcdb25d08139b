import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {Icon, type Glyph} from '@/components/ui/Icon';
import {MenuRow} from '@/components/ui/MenuRow';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {TextButton} from '@/components/ui/TextButton';
import {
  hideFirstSteps,
  readAnyCustomerId,
  type FirstSteps as Progress,
} from '@/data/firstSteps';
import {useBooks} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';

interface Props {
  progress: Progress;
  onHidden(): void;
}

/** Leads a new shop to its first customer, sale and statement. */
export function FirstSteps({
  progress: {customerId, hasSold, hasSharedStatement},
  onHidden,
}: Props): ReactNode {
  const t = useWords();
  const books = useBooks();
  const {navigate} = useNavigation();
  const hiding = useTask(() => hideFirstSteps(books).then(onHidden));
  const addCustomer = (): void => navigate('PartyForm', {type: 'customer'});
  // Home may not have caught up yet with a customer who was just added.
  const openingStatement = useTask(async () => {
    const partyId = await readAnyCustomerId(books);
    if (partyId) navigate('Statement', {partyId});
    else addCustomer();
  });
  return (
    <>
      <SectionTitle title={t('home.firstSteps')}>
        <TextButton label={t('home.hideSteps')} onPress={hiding.run} />
      </SectionTitle>
      <RowGroup>
        <Step
          name="customer"
          icon={UserPlus}
          done={customerId !== null}
          onPress={addCustomer}
        />
        <Step
          name="sale"
          icon={ReceiptText}
          done={hasSold}
          onPress={() => navigate('BillEditor', {kind: 'sale'})}
        />
        <Step
          name="statement"
          icon={Send}
          done={hasSharedStatement}
          onPress={openingStatement.run}
        />
      </RowGroup>
    </>
  );
}

interface StepProps {
  name: 'customer' | 'sale' | 'statement';
  icon: Glyph;
  done: boolean;
  onPress(): void;
}

function Step({name, icon, done, onPress}: StepProps): ReactNode {
  const t = useWords();
  const label = t(`home.${name}Step`);
  if (!done)
    return (
      <MenuRow
        icon={icon}
        label={label}
        detail={t(`home.${name}StepDetail`)}
        onPress={onPress}
      />
    );
  const tick = (
    <View className="w-9 items-center">
      <Icon glyph={CircleCheck} tone="good" size={24} />
    </View>
  );
  return <FigureRow before={tick} title={label} detail={t('common.done')} />;
}
