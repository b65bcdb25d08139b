import type {Messages} from '../messages';

export const items: Messages['items'] = {
  unit: 'একক',
  unitPlaceholder: 'লিখুন বা নিচ থেকে বাছুন',
  commonUnits: 'কেজি,পিস,লিটার,প্যাকেট,ডজন,বস্তা,বাক্স,মিটার',
  salePrice: 'বিক্রির দাম',
};
