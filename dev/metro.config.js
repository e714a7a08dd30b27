module.exports = require('@fuelmark/frontend/createMetroConfig')(__dirname);
