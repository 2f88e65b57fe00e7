export const dataImport = {} as const;
