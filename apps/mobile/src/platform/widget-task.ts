// oxlint-disable-next-line unicorn/require-module-specifiers -- only Android runs code for its widgets
export {};
