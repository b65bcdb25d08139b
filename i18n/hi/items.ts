import type {Messages} from '../messages';

export const items: Messages['items'] = {
  unit: 'इकाई',
  unitPlaceholder: 'लिखें या नीचे से चुनें',
  commonUnits: 'किलो,नग,लीटर,पैकेट,दर्जन,बोरी,डिब्बा,मीटर',
  salePrice: 'बेचने का रेट',
};
