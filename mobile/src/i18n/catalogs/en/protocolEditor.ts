export const protocolEditor = {} as const;
