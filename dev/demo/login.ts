export const DEMO_DOMAIN = 'demo.fairywren.test';

export const DEMO_LOGIN = { email: `tess@${DEMO_DOMAIN}`, password: 'fairywren' };

/** Every login at the demo domain gets its own copy of the demo service. */
export function isDemoLogin(email: string): boolean {
  return email.toLowerCase().endsWith(`@${DEMO_DOMAIN}`);
}
