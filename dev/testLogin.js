export const TEST_LOGIN = { email: 'designer@smalt.test', password: 'cobalt-glass' };
