export function useIncomingFiles(): void {}
