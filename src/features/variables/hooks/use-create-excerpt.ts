import { useCallback } from 'react';
import { useServerAccess } from '@/stores/app-context';
import { createExcerpt } from '../create-excerpt';

/** Returns the function through which every name and value from the server passes before it is rendered. */
export function useCreateExcerpt(): (text: string) => string {
  const secret = useServerAccess()?.secret;
  return useCallback(text => createExcerpt(text, secret), [secret]);
}
