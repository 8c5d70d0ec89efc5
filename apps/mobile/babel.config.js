module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // English stays in the code that uses it, so it needs no catalog and can never be stale.
    plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
  };
};
