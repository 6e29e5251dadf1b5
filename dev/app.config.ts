import appConfig from '@pinnie/app/app.json' with {type: 'json'};

// The app's asset paths are relative to its own directory.
export default JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../app/'));
