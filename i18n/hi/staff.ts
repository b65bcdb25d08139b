import type {Messages} from '../messages';

export const staff: Messages['staff'] = {};
