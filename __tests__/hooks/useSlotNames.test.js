import { renderHook, waitFor } from '@testing-library/react-native';
import { provideServices } from '../../hooks/services.js';
import useSlotNames from '../../hooks/useSlotNames.js';
import { makeSlot } from '../../libs/palette/index.js';
import { fakeServices } from '../support/fakeServices.js';
import { packSampleLibrary } from '../support/sampleLibrary.js';

test('a slot takes the nearest color name unless it has its own', async () => {
  const assetText = packSampleLibrary();
  provideServices(fakeServices({ assets: { readText: async () => assetText } }));
  const slots = [makeSlot('#005595'), makeSlot('#005595', { name: 'Brand Blue' })];
  const { result } = renderHook(() => useSlotNames(slots));
  await waitFor(() => expect(result.current).toEqual(['Ocean', 'Brand Blue']));
});
