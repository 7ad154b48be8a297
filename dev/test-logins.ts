/** The stand-in provider takes this key in the name of every provider. */
export const TEST_KEY = 'test-key-7Q2M';

/** The access token of the companion servers that `npm run dev` starts on loopback. */
export const TEST_TOKEN = 'test-token-for-the-stand-in';

/** Fixed, so that the development database stays readable when its home folder is deleted. */
export const TEST_SECRET_KEY = 'test-secret-key-for-development';
