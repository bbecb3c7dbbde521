module.exports = require('./scripts/metroConfig.cjs')(__dirname);
