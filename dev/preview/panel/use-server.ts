import type { ServerCommand, ServerStatus } from '../control-protocol';
import { useCallback, useEffect, useState } from 'react';
import { CONTROL_PATH } from '../control-protocol';

const POLL_INTERVAL_MS = 1000;

export type SendCommand = (command: ServerCommand) => void;

/** Polls, because the app also writes variables. */
export function useServer(): { status: ServerStatus | null; hasFailed: boolean; sendCommand: SendCommand } {
  const [status, setStatus] = useState<ServerStatus | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const requestStatus = useCallback((command?: ServerCommand) => {
    fetch(CONTROL_PATH, command && { method: 'POST', body: JSON.stringify(command) })
      .then(response => response.json() as Promise<ServerStatus>)
      .then((newStatus) => {
        setStatus(newStatus);
        setHasFailed(false);
      }, () => setHasFailed(true));
  }, []);

  useEffect(() => {
    requestStatus();
    const timer = setInterval(() => requestStatus(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [requestStatus]);

  return { status, hasFailed, sendCommand: requestStatus };
}
