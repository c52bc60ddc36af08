export type HttpFault = {
  status: number;
  /** Limits the fault to the paths that start with this. */
  pathPrefix?: string;
};

export type PageFault
  /** Sends the headers and the start of the document, and never the rest. */
  = | { kind: 'stall' }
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

  /** As on a stalled TCP connection, the deferred traffic arrives when the server responds again. */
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
    this.httpFault = fault;
  }

  getInjectedStatus(path: string): number | undefined {
    return path.startsWith(this.httpFault?.pathPrefix ?? '') ? this.httpFault?.status : undefined;
  }

  clear(): void {
    this.httpFault = null;
    this.pageFaults.clear();
    this.setSilent(false);
  }
}
