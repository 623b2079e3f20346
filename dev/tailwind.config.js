const path = require('node:path');

module.exports = {
  ...require('../tailwind.config'),
  content: [path.join(__dirname, '../src/**/*.{ts,tsx}')],
};
