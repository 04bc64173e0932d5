export const tradespeople = {} as const;
