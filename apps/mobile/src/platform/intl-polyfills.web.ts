// oxlint-disable-next-line unicorn/require-module-specifiers -- browsers need no polyfill
export {};
