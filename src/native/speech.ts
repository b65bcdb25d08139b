import type {Speech} from '@/services/speech';

export const speech: Speech = {};
