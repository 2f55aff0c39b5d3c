/** Metro turns an asset into a numeric module id. */
module.exports = { process: () => ({ code: 'module.exports = 1;' }) };
