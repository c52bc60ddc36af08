/** The secret that the mock server accepts until `setSecret` changes it. */
export const TEST_SECRET = 'sconce-demo-secret';
