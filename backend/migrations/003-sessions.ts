export const sessions: string[] = [];
