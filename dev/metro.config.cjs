module.exports = require('@rovedesk/frontend/metro.config.cjs');
