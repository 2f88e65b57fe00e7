export * from './selectLanguage';
