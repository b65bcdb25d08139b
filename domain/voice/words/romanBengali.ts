import type {Vocabulary} from './vocabulary';

export const ROMAN_BENGALI: Vocabulary = {
  counting: `shunno ek/ak dui/du tin char panch/pach/pas choy/chhoy/cho/soy shat at noy dosh/dos egaro baro tero choddo
    ponero/ponoro sholo/solo sotero/shotero atharo unish bish/kuri ekush baish teish chobbish pochish/ponchish
    chabbish satash athash/atash unotrish trish/tirish ektrish botrish tetrish choutrish poytrish chotrish saitrish
    attrish unochollish chollish ekchollish biyallish tetallish chuallish poytallish chechollish satchollish
    atchollish unoponchash ponchash/ponchas/panchash ekanno bahanno/bayanno tippanno chuanno ponchanno chappanno
    satanno atanno unoshat shaat/shait ekshotti bashotti teshotti choushotti poyshotti cheshotti satshotti atshotti
    unosottor sottor/shottor ekattor bahattor tiyattor chuattor pochattor chiyattor satattor atattor unoashi
    ashi ekashi birashi tirashi churashi pochashi chiyashi satashi atashi/oshtashi unonobboi
    nobboi ekanobboi biranobboi tiranobboi churanobboi pochanobboi chiyanobboi satanobboi atanobboi niranobboi`,
  numbers: {0.5: 'adh', 1.5: 'der', 2.5: 'arai adai aray'},
  scales: {100: 'sho shoto', 100_000: 'lokkho', 10_000_000: 'koti kuti'},
  shifts: {0.25: 'soa showa shoa sowa', 0.5: 'share'},
  lookalikes: 'at ak du noy cho soy pas ashi bish kuri share sho',
  words: {
    point: 'doshomik',
    and: 'ebong',
    rupees: 'taka takar takay takai teka',
    paise: 'poysa poisa poysha',
    unit: 'ta ti keji bosta hali mon dojon botol pis khana',
    weGave:
      'dilam diyechi diechi dichi disi diyesi diyechilam dilum pathalam pathiyechi bechlam bikri',
    weTook:
      'pelam peyechi peyesi paisi paichi pailam nilam niyechi niechi nisi nichi kinlam kinechi aday',
    theyGave: `dilo dil dilen diyeche dieche diyechen diche dise diyese diyechilo pathalo pathiyeche
      diye_gelo diye_geche diye_gese`,
    theyTook: `nilo nilen niyeche nieche niyechen niyese nise niyechilo kinlo kineche pelo peyeche
      niye_gelo niye_geche niye_gese`,
    repay: 'shodh sodh porishodh ferot pherot',
    we: 'ami amra korlam korechi korsi',
    they: 'korlo korlen koreche korechen korse',
    not: 'deyni dini paini',
    credit: 'bakite bakir dhar',
    deposit: 'joma',
    to: 'ke re',
    from: 'theke kach_theke kache_theke er_theke er_kach_theke',
    of: 'er r',
    title:
      'vai vaia da dada apa apu babu mia miya miah shaheb boudi vabi kaku mashi',
    filler:
      'aj ajke gotokal ekhon amake kache khatay name nogod mot ar holo ache lekho likhun rakho dao eta thik',
  },
  endings: {to: 'ke re', of: 'r er yer', title: 'da bhai vai babu'},
};
