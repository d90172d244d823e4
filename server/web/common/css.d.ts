/** esbuild bundles the stylesheets that an entry point imports. */
declare module '*.css';
