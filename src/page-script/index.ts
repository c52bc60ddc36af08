export function installPageScript(): void {}
