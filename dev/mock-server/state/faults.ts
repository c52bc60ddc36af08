export type HttpFault = {
  status: number;
  /** Limits the fault to the paths that start with this. */
  pathPrefix?: string;
  /** Ends the fault after this many requests. */
  requestCount?: number;
};

export type PageFault
  /** Sends the headers and the start of the document, and never the rest. */
  = | { kind: 'stall' }
    | { kind: 'delay'; delayMs: number }
    | { kind: 'status'; status: number }
    | { kind: 'redirect'; url: string };

export class Faults {
  readonly pageFaults = new Map<number, PageFault>();
  private httpFault: HttpFault | null = null;
  /** Null while the server is responsive. */
  private deferredTasks: (() => void)[] | null = null;

  get isSilent(): boolean {
    return this.deferredTasks !== null;
  }

  /** As on a stalled TCP connection, traffic that the silence held back arrives when it ends. */
  setSilent(isSilent: boolean): void {
    const tasks = this.deferredTasks ?? [];
    this.deferredTasks = isSilent ? tasks : null;
    if (!isSilent) {
      tasks.forEach(task => task());
    }
  }

  runWhenResponsive(task: () => void): void {
    if (this.deferredTasks) {
      this.deferredTasks.push(task);
    }
    else {
      task();
    }
  }

  setHttpFault(fault: HttpFault | null): void {
    this.httpFault = fault && { ...fault };
  }

  /** Returns the injected status for a request to `path`, and counts that request. */
  consumeHttpStatus(path: string): number | undefined {
    const fault = this.httpFault;
    if (!fault || !path.startsWith(fault.pathPrefix ?? '') || fault.requestCount === 0) {
      return undefined;
    }
    if (fault.requestCount !== undefined) {
      fault.requestCount -= 1;
    }
    return fault.status;
  }

  clear(): void {
    this.httpFault = null;
    this.pageFaults.clear();
    this.setSilent(false);
  }
}
