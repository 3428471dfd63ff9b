/** Ordered from most to fewest rights. */
export const ROLES = ['admin', 'member', 'parent'] as const;
export const STUDENT_ROLES = ['admin', 'member'] as const;

export type Role = (typeof ROLES)[number];
