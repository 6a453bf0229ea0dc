module.exports = require('@rovedesk/frontend/babel.config.cjs');
