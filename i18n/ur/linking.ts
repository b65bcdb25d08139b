import type {Messages} from '../messages';

export const linking: Messages['linking'] = {};
