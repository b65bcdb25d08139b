import type {FileStore} from '@backend/fileStore';

/** Stands in for the folder at `FILES_DIR`. */
export function memoryFiles(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    async add(shopId, name, content) {
      const key = `${shopId}/${name}`;
      if (files.has(key)) return false;
      files.set(key, content);
      return true;
    },
    read: async (shopId, name) => files.get(`${shopId}/${name}`) ?? null,
  };
}
