import type {Messages} from '../messages';

export const statements: Messages['statements'] = {};
