export const cashbook = {};
