import app from '../app.json' with { type: 'json' };

// The app's own settings, with its asset paths as seen from this folder.
export default JSON.parse(JSON.stringify(app.expo).replaceAll('"./assets/', '"../assets/'));
