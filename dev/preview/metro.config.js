const { createMetroConfig } = require('@waft/app/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
