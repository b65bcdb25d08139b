import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'ছবি তুলুন',
  choose: 'গ্যালারি থেকে নিন',
  cameraRefused:
    'জমাবাকির ক্যামেরা ব্যবহারের অনুমতি নেই। গ্যালারি থেকে ছবি নিন, বা সেটিংসে অনুমতি দিন।',
};
