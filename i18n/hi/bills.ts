import type {Messages} from '../messages';

export const bills: Messages['bills'] = {};
