export const sync: string[] = [];
