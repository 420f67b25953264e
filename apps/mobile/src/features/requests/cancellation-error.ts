/** Ends an action that the user has cancelled. `useSubmit` and `runAction` show nothing for it. */
export class CancellationError extends Error {}
