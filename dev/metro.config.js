const { getDefaultConfig } = require('expo/metro-config');

const { withInlineRequires } = require('../scripts/inline-requires');

module.exports = withInlineRequires(getDefaultConfig(__dirname));
