require('tsx/cjs');
module.exports = {...require('../worker')};
