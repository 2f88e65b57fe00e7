export const doseLog = {} as const;
