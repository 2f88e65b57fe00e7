import path from 'node:path';

export const DEV_DIRECTORY = import.meta.dirname;
export const MOBILE_DIRECTORY = path.join(DEV_DIRECTORY, '../mobile');
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');
