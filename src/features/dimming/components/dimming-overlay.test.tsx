import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createTestContext } from '../../../../dev/testing/test-context';
import { createDimmingController } from '../dimming-controller';
import { DimmingOverlay } from './dimming-overlay';

it.each([[0.3, 0], [0.02, 1]])('a change from 0.8 to %d causes %d React commits', async (value, expectedCommitCount) => {
  const context = await createTestContext();
  const controller = createDimmingController(context);
  controller.start();
  const onRender = jest.fn();
  render(<Profiler id="overlay" onRender={onRender}><DimmingOverlay controller={controller} /></Profiler>);
  onRender.mockClear();

  act(() => context.stores.runtime.setState({ serverBrightness: { value, updatedAt: Date.now() } }));

  expect(onRender).toHaveBeenCalledTimes(expectedCommitCount);
});
