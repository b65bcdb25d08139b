import type {Vocabulary} from './vocabulary';

/** Urdu and Hindi in Roman letters. Doubled letters, "ee", "oo" and "w" need no spelling of their own. */
export const ROMAN_HINDUSTANI: Vocabulary = {
  counting: `sifar/shunya ek/aik/ik do teen char/chaar panch/paanch/pach chhe/chhah/cheh/chay/chey/chha saat aath/aat nau/no
    das/dus gyarah/gyara/giyara barah/bara terah/tera chaudah/chauda/choda pandrah/pandra solah/sola
    satrah/satra atharah/athara unnis bees ikkis bais teis/teyis chaubis pachis/pacchis chhabbis sattais athais untis
    tees iktis/ikattis battis taintis/tentis/tetis chauntis paintis chhattis saintis adtis/artis untalis
    chalis iktalis bayalis taintalis/tetalis/tirtalis chawalis/chauwalis paintalis chhiyalis saintalis
    adtalis/artalis unchas/unanchas pachas ikyavan/ikawan bavan tirpan chauvan/chawan pachpan chhappan sattavan
    athavan unsath saath iksath basath tirsath/tresath chaunsath painsath chhiyasath sadsath/sarsath/satsath
    adsath/arsath unhattar sattar ikhattar bahattar tihattar chauhattar pachhattar/pichattar chhihattar
    sathattar/satattar athhattar unasi/unyasi assi ikyasi/ikasi bayasi tirasi chaurasi pachasi/pichasi chhiyasi
    sattasi athasi navasi nabbe/nawe/naway ikyanve/ikanve banve/bayanve tiranve chauranve pachanve/pichanve
    chhiyanve sattanve athanve ninyanve/ninanve`,
  numbers: {
    0.25: 'pao pav',
    0.5: 'aadha aadhi aadhe',
    1.5: 'dedh derh ded der dhed dairh deedh',
    2.5: 'dhai adhai arhai dhayi dhaye',
  },
  scales: {
    100: 'sau so sou sao saw',
    1_000: 'hazar hajar',
    100_000: 'laakh lak',
    10_000_000: 'karod karor karore crod caror',
  },
  shifts: {
    0.25: 'sava',
    0.5: 'saadhe sade sarhe sare sadhay saday sarhay saray sadhey sarhey',
    [-0.25]: 'paune pone poune pauna paun ponay paunay poney pauney pona',
  },
  lookalikes:
    'ek do no so saw saath sat aat tera bara der aadha aadhi aadhe pao sare sade sava',
  words: {
    point: 'dashamlav ashariya',
    and: 'aur',
    rupees:
      'rupaye rupay rupaya rupya rupye rupiya rupiye rupe rupae rupey rupaiya rupaiye rupayee rupia',
    paise: 'paisay pese',
    unit: `darjan bori boriyan bora bore katta katte dabba dabbe dibba dibbe peti thaila thaile thaili botal
      botalen ser man mann tola gaz adad nag tikiya baje din mahine saal tareekh`,
    for: 'me mein kul',
    per: 'fi prati',
    give: `diye diya di dia die diyay diay diyey dye dediye dediya bheje bheja bheji becha bechi beche`,
    take: `liye liya li lia lie liyay liay liyey lye leliye mile mila mili milay miley kharida kharidi kharide`,
    repay:
      'wapas wapis lautaye lautaya lautayi lotaye lotaya chukaye chukaya chukta ada bhugtan',
    weTook: 'wasool wasooli wasoole wusool',
    came: 'aaye aaya aayi',
    do: 'kar kara karwa likh',
    theyGave: 'de_gaya de_gayi de_gaye de_gai de_gya de_gae',
    theyTook:
      'le_gaya le_gayi le_gaye le_gai le_gya le_gae le_gyi lay_gaya legaya legayi legaye',
    we: 'maine mene meine humne hamne main_ne mein_ne mai_ne me_ne hum_ne',
    they: 'usne us_ne unhone unhon_ne',
    not: 'nahi nahin nhi mat',
    credit: 'udhaar udhari udar baki baqi baqaya bakaya qarz karz karza qarza',
    deposit: 'jama',
    to: 'ko',
    by: 'ne nay ney',
    from: 'se say sey ki_taraf_se ke_paas_se',
    of: 'ka ki ke kay',
    title: `bhai bhaiya bhayya bhaijan ji sahab sahib saheb saab sb baji aapa aapi didi behen bahan bhabhi
      chacha chachi mama mamu khala amma baba kaka seth sethji haji hafiz maulvi molvi ustad master mian
      shri shrimati janab pandit`,
    filler: `aaj kal abhi ab subah shaam raat pehle phir bhi hi to hai hain tha thi thay ho hua hue hui
      gaya gaye gayi karo karna kiya kiye kie karaye karwaye karwaya likho likhna likhen de le lo
      kar_do likh_do de_do daal_do rehne_do chhod_do jod_do ke_saath khata khate khatay hisab naam
      nakad naqad maal saman sauda wala wale wali par pe paas main mujhe hamen mera mere apne ye yeh wo woh
      is kya kitna kitne acha theek haan arre yaar zara bas sirf poore pura purana pichla pichle lauta chuka
      bhej mil`,
  },
};
