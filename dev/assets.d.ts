declare module '*.css';

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'sql.js/dist/sql-asm.js' {
  export { default } from 'sql.js';
}
