import type {Messages} from '../messages';

export const printing: Messages['printing'] = {};
