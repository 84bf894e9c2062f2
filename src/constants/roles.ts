export const ROLES = ['admin', 'manager', 'tech', 'trainee', 'contractor'] as const;

export type Role = (typeof ROLES)[number];

/** These decide what the app offers. The server enforces the same sets. */
export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const MANAGEMENT_ROLES: readonly Role[] = [...ADMIN_ROLES, 'manager'];
export const RESPONDER_ROLES: readonly Role[] = [...MANAGEMENT_ROLES, 'tech'];
export const EMPLOYEE_ROLES: readonly Role[] = [...RESPONDER_ROLES, 'trainee'];
