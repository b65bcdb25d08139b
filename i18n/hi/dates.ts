import type {Messages} from '../messages';

export const dates: Messages['dates'] = {
  today: 'आज',
  yesterday: 'कल',
  months: 'जनवरी,फ़रवरी,मार्च,अप्रैल,मई,जून,जुलाई,अगस्त,सितंबर,अक्टूबर,नवंबर,दिसंबर',
  shortMonths: 'जन॰,फ़र॰,मार्च,अप्रैल,मई,जून,जुलाई,अग॰,सित॰,अक्टू॰,नव॰,दिस॰',
  weekdays: 'रविवार,सोमवार,मंगलवार,बुधवार,गुरुवार,शुक्रवार,शनिवार',
};
