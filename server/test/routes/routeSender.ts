import {takeSnapshot} from './databaseSnapshot';

const formatValue = value => (typeof value === 'string' ? value : JSON.stringify(value));

/** A list repeats its parameter. */
function formatQuery(input) {
  const pairs = Object.entries(input ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => [name, formatValue(item)]));
  return new URLSearchParams(pairs).toString();
}

function sendRouteRequest(client, {route, params, input}) {
  const [method, pathPattern] = route.split(' ');
  const segments = params.map(encodeURIComponent);
  const path = pathPattern.replace(/:\w+/g, () => segments.shift());
  return method === 'GET'
    ? client.request(method, `${path}?${formatQuery(input)}`)
    : client.request(method, path, input);
}

/** Returns a function that sends one of `listRouteCases` as `client`, and then undoes its writes. */
export async function createRouteSender(db) {
  const restoreSnapshot = await takeSnapshot(db);
  return async (client, routeCase) => {
    const response = await sendRouteRequest(client, routeCase);
    if (response.status < 400 && !routeCase.route.startsWith('GET')) {
      await restoreSnapshot();
    }
    return response;
  };
}
