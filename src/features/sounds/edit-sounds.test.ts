import { createTestContext } from '../../../dev/testing/test-context';
import { deleteSound } from './edit-sounds';

it.each([
  { defaultSoundId: 100, expectedSoundId: 1 },
  { defaultSoundId: 3, expectedSoundId: 3 },
  { defaultSoundId: null, expectedSoundId: null },
])('with the default $defaultSoundId, deleting 100 points its uses at $expectedSoundId', async ({ defaultSoundId, expectedSoundId }) => {
  const context = await createTestContext({
    settings: {
      sounds: { imported: [{ id: 100, name: 'Bell', fileUri: null, durationMs: 900 }] },
      pressFeedback: {
        defaultSoundId,
        overrides: [{ elementId: 'light', animation: 'ripple', soundId: 100 }, { elementId: 'lock', animation: 'none', soundId: 5 }],
      },
    },
  });

  deleteSound(context, 100);

  expect(context.stores.settings.getState().pressFeedback).toMatchObject({
    defaultSoundId: expectedSoundId,
    overrides: [{ animation: 'ripple', soundId: expectedSoundId }, { soundId: 5 }],
  });
});
