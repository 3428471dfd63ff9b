// Separate from the schemas, so that the plan parser's process starts without loading Zod and Drizzle.
export const MAX_PERIOD = 12;
