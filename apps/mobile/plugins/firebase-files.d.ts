export const firebaseFiles: { ios: string; android: string };
export const hasFirebase: boolean;
