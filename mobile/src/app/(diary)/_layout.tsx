export { DiaryLayout as default } from '../../features/shell/DiaryLayout';

/** Keeps the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
