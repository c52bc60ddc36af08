import type { PageCommand } from './page-commands';
import { runInNewContext } from 'node:vm';
import { COMMAND_RECEIVER_NAME } from './page-commands';
import { createCommandScript } from './page-injection';

describe('createCommandScript', () => {
  it('delivers a URL with quotes and line breaks as text', () => {
    const command: PageCommand = { type: 'openFrame', url: 'http://camera.invalid/"\');\n`\\\u2028</script>' };
    const receiveCommand = jest.fn();
    runInNewContext(createCommandScript(command), { window: { [COMMAND_RECEIVER_NAME]: receiveCommand } });
    expect(receiveCommand.mock.calls).toEqual([[command]]);
  });

  it('does nothing in a document without the page script', () => {
    expect(runInNewContext(createCommandScript({ type: 'ping' }), { window: {} })).toBe(true);
  });
});
