import type {Messages} from '../messages';

export const cashbook: Messages['cashbook'] = {};
