/** Each line is one word of a name, in the forms that its sound alone would not link. */

export const GOODS = `
  sugar cheeni chini shakkar چینی شکر شوگر चीनी शक्कर शुगर চিনি সুগার
  rice chawal chaval chal chaul چاول رائس चावल राइस চাল চাউল রাইস
  flour atta aate آٹا آٹے आटा आटे আটা
  oil tel tail تیل آئل तेल ऑयल आयल ऑइल তেল অয়েল
  milk doodh dood دودھ दूध मिल्क দুধ মিল্ক
  tea chai chaye چائے चाय চা
  salt namak lobon laban nun نمک नमक লবণ নুন
  soap soaps sabun saban صابن साबुन সাবান
  egg eggs anda ande anday dim انڈا انڈہ انڈے अंडा अंडे ডিম
  lentils dal daal dhal دال दाल ডাল
  ghee ghi گھی घी ঘি
  potato potatoes alu aloo آلو आलू আলু
  onion onions pyaz pyaj piyaz peyaj پیاز प्याज পেঁয়াজ
  turmeric haldi holud ہلدی हल्दी হলুদ
  chilli chillies mirch mirchi morich مرچ मिर्च मिर्ची মরিচ লঙ্কা
  yogurt curd dahi doi دہی दही দই
  bread بریڈ ब्रेड পাউরুটি
  biscuit biscuits biskut biskit بسکٹ बिस्कुट बिस्किट বিস্কুট বিস্কিট
  cement siment سیمنٹ सीमेंट সিমেন্ট
  cigarette cigarettes sigret سگریٹ सिगरेट সিগারেট
  matches machis ماچس माचिस দেশলাই`;

export const COMMON_NAME_WORDS = `
  muhammad mohammad mohammed muhammed mohamed mohd md m محمد मोहम्मद मुहम्मद মোহাম্মদ মুহাম্মদ মোঃ মো
  abdul abdur عبدل عبد अब्दुल আব্দুল আবদুল আব্দুর আবদুর
  traders trader ٹریڈرز ٹریڈر ट्रेडर्स ট্রেডার্স
  store stores سٹور اسٹور स्टोर स्टोर्स স্টোর স্টোর্স
  enterprise enterprises انٹرپرائز انٹرپرائزز एंटरप्राइज इंटरप्राइज एंटरप्राइजेज এন্টারপ্রাইজ
  company co کمپنی कंपनी কোম্পানি
  brothers bros برادرز ब्रदर्स ব্রাদার্স
  sons سنز संस সন্স
  general جنرل जनरल জেনারেল
  agency agencies ایجنسی एजेंसी এজেন্সি
  distributors distributor ڈسٹریبیوٹرز डिस्ट्रीब्यूटर्स ডিস্ট্রিবিউটর
  up اپ अप আপ`;

/** Urdu writes no short vowels, so without its line here عمر would sound like Amar as well as Umar. */
export const NAMES = `
  chaudhry chaudhary choudhary choudhry chowdhury choudhury chaudhari chaudry ch چوہدری چودھری چودہری चौधरी চৌধুরী
  singh سنگھ सिंह সিং
  khan خان خاں खान खां খান খাঁ
  lakshmi laxmi lokkhi لکشمی लक्ष्मी লক্ষ্মী
  fatima fatma fatema فاطمہ फातिमा ফাতেমা
  raza reza رضا रज़ा রেজা
  yusuf yousuf yousaf yusaf yousef یوسف
  saleem salim selim سلیم সেলিম
  bakery بیکری बेकरी বেকারি
  tailor tailors ٹیلر टेलर টেইলার
  umar omar umer omer عمر उमर ওমর উমর
  hasan hassan حسن हसन হাসান
  akram اکرم अकरम আকরাম
  ikram اکرام इकराम ইকরাম
  karam کرم करम
  amar امر
  amir aamir aamer amer عامر
  sohail suhail sohel سہیل
  seema sima سیما
  saif سیف
  hussain husain hussein hossain hosen حسین
  zubair zuber jubair زبیر
  umair عمیر
  uzair عزیر
  salma سلمی
  hina حنا
  sana ثنا ثناء
  nida ندا
  huma ہما
  uzma عظمی عظمیٰ
  kiran کرن
  gul گل
  sher شیر
  mir meer میر
  munir muneer monir منیر
  mustafa mostafa مصطفی
  butt بٹ बट`;

/** First names that are verbs or numbers too. */
export const ALSO_FIRST_NAMES =
  'diya dia دیا दिया nilam neelam নিলাম mili मिली انیس';
