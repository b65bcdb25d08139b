import type {Messages} from '../messages';

export const sync: Messages['sync'] = {};
