import { assets } from '../../device/assets.js';

const BUNDLED_MODULE = 7;
const MISSING_MODULE = 8;

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${id}` }) })
  }
}));

jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }

    async text() {
      if (this.uri !== 'file:///cache/7') throw new Error(`${this.uri} does not exist`);
      return 'ab';
    }

    async bytes() {
      return new TextEncoder().encode(await this.text());
    }
  }
}));

test('readBytes reads the local copy of the asset', async () => {
  expect([...(await assets.readBytes(BUNDLED_MODULE))]).toEqual([97, 98]);
});

test('readText reads the local copy of the asset', async () => {
  expect(await assets.readText(BUNDLED_MODULE)).toBe('ab');
});

test('an unreadable asset rejects', async () => {
  await expect(assets.readBytes(MISSING_MODULE)).rejects.toThrow('does not exist');
});
