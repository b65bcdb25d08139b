import type {Network} from '@/services/network';

export const network: Network = {};
