import type { PageCommand, PageScriptOptions } from './page-commands';
import { PAGE_SCRIPT_SOURCE } from '@/page-script/generated/page-script-source';
import { COMMAND_RECEIVER_NAME } from './page-commands';

/** Returns the script that installs the page script. Running it twice in one document has no further effect. */
export function createInstallScript(options: PageScriptOptions): string {
  return `(function () {${PAGE_SCRIPT_SOURCE}\nSconcePageScript.installPageScript(${JSON.stringify(options)});})(); true;`;
}

export function createCommandScript(command: PageCommand): string {
  return `window.${COMMAND_RECEIVER_NAME} && window.${COMMAND_RECEIVER_NAME}(${JSON.stringify(command)}); true;`;
}
