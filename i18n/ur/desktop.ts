import type {Messages} from '../messages';

export const desktop: Messages['desktop'] = {};
