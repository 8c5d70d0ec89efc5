/** `npx lingui extract` gathers every string of the app into a catalog for translators. */
module.exports = {
  locales: ["en"],
  sourceLocale: "en",
  catalogs: [
    {
      path: "<rootDir>/../../packages/i18n/catalogs/{locale}",
      include: ["<rootDir>/src", "<rootDir>/../../packages/i18n/src"],
    },
  ],
};
