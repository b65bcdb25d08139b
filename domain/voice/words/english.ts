import {toCardinal} from 'n2words/en-IN';

import {countTo99, type Vocabulary} from './vocabulary';

export const ENGLISH: Vocabulary = {
  counting: countTo99(toCardinal),
  numbers: {
    0: 'nought naught nil oh',
    0.25: 'quarter quarter_of_a',
    0.5: 'half half_a',
    0.75: 'three_quarters',
    40: 'fourty',
    90: 'ninty',
  },
  scales: {
    100: 'hundred hundreds',
    1_000: 'thousand thousands k grand',
    100_000: 'lakh lakhs lac lacs lack',
    1_000_000: 'million millions',
    10_000_000: 'crore crores cr',
  },
  extras: {
    0.25: 'and_a_quarter and_one_quarter',
    0.5: 'and_a_half and_half and_one_half',
    0.75: 'and_three_quarters',
  },
  lookalikes: 'one half quarter oh k grand lack',
  words: {
    point: 'point dot',
    and: 'and',
    rupees: 'rupee rupees rs inr pkr bdt tk bucks ₹ ৳',
    paise: 'paisa paise paisas',
    unit: `kg kgs kilo kilos kilogram kilograms g gm gms gram grams l ml ltr litre litres liter liters
      dozen dozens packet packets pack packs pkt bag bags sack sacks box boxes carton cartons crate crates
      bottle bottles tins cans piece pieces pc pcs tray trays metre metres meter meters ton tons quintal
      bar bars cup cups day days week weeks month months year years minute minutes hour hours oclock pm
      st nd rd th percent times`,
    for: 'for worth total',
    per: 'per',
    each: 'each apiece',
    gives: `gave give gives giving paid pay pays paying sold sell lent lend loaned sent send returned repaid
      refunded transferred delivered supplied cleared settled handed advanced`,
    takes: `took take takes got get received receive recieved collected bought buy purchased borrowed owes
      owe owed recovered`,
    give: 'given',
    take: 'taken',
    repay: 'payment repayment refund',
    weGave: 'was_paid was_given',
    theyGave:
      'gave_me gave_us paid_me paid_us lent_me sent_me sold_me given_me',
    theyTook: 'owes_me owes_us has_taken',
    we: 'i we ive',
    they: 'he she they',
    not: 'not didnt hasnt havent dont never',
    credit: 'credit loan due',
    deposit: 'deposit deposited',
    toNext: 'to',
    byNext: 'by',
    fromNext: 'from',
    title:
      'mr mrs ms miss sir madam uncle aunty auntie brother sister dr doctor',
    filler: `a an the of in into on at as is am are was were be been has have had did does will would can
      me us my our you your his her him them their it its this that there here what who how when where
      today yesterday tomorrow morning evening afternoon night last now just then again back already also still finally
      only more some all full rest remaining balance amount money cash cheque check bank online upi via
      with through against towards account bill entry book goods stuff items advance old new pending about
      around please pls ok okay yes no hello hi hey um uh hmm thanks add note write record enter put down
      made came away home but or shop paytm gpay phonepe easypaisa jazzcash bkash nagad`,
  },
};
