import type {Messages} from '../messages';

export const paper: Messages['paper'] = {};
