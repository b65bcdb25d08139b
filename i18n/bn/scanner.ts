import type {Messages} from '../messages';

export const scanner: Messages['scanner'] = {};
