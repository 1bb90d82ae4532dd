module.exports = require('@waft/app/babel.config');
