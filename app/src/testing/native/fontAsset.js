// Metro turns an imported file into a number.
module.exports = 1;
