import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { hasErrorCode } from './api-error';

export interface CreateTarget<Resource> {
  postResource: (header: { 'Idempotency-Key': string }) => Promise<Resource>;
  /**
   * Receives the result of a retry, which may hold the values of an earlier attempt. Either updates
   * it and returns true, or returns false to create another. `isRestored` means that the earlier
   * attempt was made before the form was opened.
   */
  reuseResource: (resource: Resource, isRestored: boolean) => Promise<boolean>;
}

export type CreateOnce = <Resource>(target: CreateTarget<Resource>) => Promise<Resource>;

interface Creation {
  createOnce: CreateOnce;
  /** Returns the key of the attempt whose outcome is unknown. */
  getPendingKey: () => string | undefined;
  clearPendingKey: () => void;
}

/**
 * Sends every attempt with the same `Idempotency-Key`, whatever its body, until one succeeds.
 * `storeKey` persists that key, and `restoredKey` is the persisted one.
 */
export function useCreateOnce(
  restoredKey: string | undefined,
  storeKey: (key: string | undefined) => void,
): Creation {
  const [initialKey] = useState(restoredKey);
  const pendingKey = useRef(restoredKey);

  function setPendingKey(key: string | undefined): void {
    pendingKey.current = key;
    storeKey(key);
  }

  async function retryCreation<Resource>(
    { postResource, reuseResource }: CreateTarget<Resource>,
    key: string,
  ): Promise<Resource | undefined> {
    try {
      const resource = await postResource({ 'Idempotency-Key': key });
      return (await reuseResource(resource, key === initialKey)) ? resource : undefined;
    } catch (error) {
      // The memorial that `key` created has since been deleted or transferred.
      const isKeyObsolete = hasErrorCode(
        error,
        'memorial_removed',
        'memorial_private',
        'forbidden',
      );
      if (!isKeyObsolete) throw error;
      return undefined;
    }
  }

  function startCreation<Resource>({ postResource }: CreateTarget<Resource>): Promise<Resource> {
    const key = randomUUID();
    setPendingKey(key);
    return postResource({ 'Idempotency-Key': key });
  }

  return {
    async createOnce(target) {
      const key = pendingKey.current;
      const reusedResource = key ? await retryCreation(target, key) : undefined;
      const resource = reusedResource ?? (await startCreation(target));
      setPendingKey(undefined);
      return resource;
    },
    getPendingKey: () => pendingKey.current,
    clearPendingKey: () => setPendingKey(undefined),
  };
}
