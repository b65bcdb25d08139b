import type {Messages} from '../messages';

export const entry: Messages['entry'] = {};
