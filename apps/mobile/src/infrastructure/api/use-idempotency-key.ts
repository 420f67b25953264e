import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns a function that gives a retry of the same request body the same `Idempotency-Key`. */
export function useIdempotencyKey(): (body: unknown) => { 'Idempotency-Key': string } {
  const lastRequest = useRef<{ json: string; key: string }>(null);
  return (body) => {
    const json = JSON.stringify(body);
    if (lastRequest.current?.json !== json) lastRequest.current = { json, key: randomUUID() };
    return { 'Idempotency-Key': lastRequest.current.key };
  };
}
