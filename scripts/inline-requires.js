/** Makes Metro run each module at its first use, so that launch evaluates only what it needs. */
exports.withInlineRequires = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
