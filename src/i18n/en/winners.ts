export const winners = {};
