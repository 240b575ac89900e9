// The app's own configuration, with its paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));
