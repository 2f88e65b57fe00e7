declare module '*.wasm' {
  const url: string;
  export default url;
}

/** The default build of sql.js imports Node modules, which Metro cannot resolve for a phone. */
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}
