import type {Messages} from '../messages';

export const reports: Messages['reports'] = {};
