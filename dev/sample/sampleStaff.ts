import type {Api} from '@/api/client';

export const addSampleStaff: (owner: Api) => Promise<void> = async () => {};
