import type {Messages} from '../messages';

export const voice: Messages['voice'] = {};
