import type {Messages} from '../messages';

export const items: Messages['items'] = {};
