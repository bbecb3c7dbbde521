// Apart from those of `npm run dev`, so that both can run at once.
export const TEST_APP_PORT = 8091;
export const TEST_API_PORT = 3031;
export const API_PORT = process.env.SMALT_URL ? 3030 : TEST_API_PORT;
