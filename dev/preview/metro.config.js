const path = require('node:path');
const { createMetroConfig } = require('../../create-metro-config');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.join(__dirname, '../..')] };
