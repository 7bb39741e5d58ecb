import fc from 'fast-check';

/** Every operation in the server's OpenAPI document. */
export async function operationsOf({ url }) {
  const { paths } = await (await fetch(`${url}/api/v1/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

const formats = { date: '2027-03-01', 'date-time': '2027-03-01T15:00:00Z' };

function sampleText(schema, name, filling) {
  // A handler may fetch an address, so the only one offered is the test server's own.
  if (schema.format === 'uri' || /url|uri|issuer/i.test(name)) return filling.url;
  if (/^id$|Ids?$/.test(name)) return filling.id;
  if (formats[schema.format]) return formats[schema.format];
  const text = filling.text.padEnd(schema.minLength ?? 0, 'x').slice(0, schema.maxLength);
  const pattern = new RegExp(schema.pattern ?? '');
  const fitting = [text, `${text}.test`, `${text}@example.test`].find((one) => pattern.test(one));
  return fitting ?? fc.sample(fc.stringMatching(pattern), { numRuns: 1, seed: 1 })[0];
}

function sample(schema, name, filling) {
  const choose = (options) => (filling.isFull ? options.at(-1) : options[0]);
  const alternatives = (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null');
  if (name in filling.known) return filling.known[name];
  if (alternatives) return sample(choose(alternatives), name, filling);
  if ('const' in schema) return schema.const;
  if (schema.enum) return choose(schema.enum);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => (filling.isFull && key !== 'cursor') || schema.required?.includes(key))
          .map(([key, field]) => [key, sample(field, key, filling)]),
      );
    case 'array':
      return Array(schema.minItems || 1).fill(sample(schema.items ?? {}, name, filling));
    case 'integer':
    case 'number':
      return Math.min(Math.max(1, schema.minimum ?? 1), schema.maximum ?? 1e9);
    case 'boolean':
      return filling.isFull;
    default:
      return sampleText(schema, name, filling);
  }
}

/** The `params`, `query` and `body` of a request that fits an operation's schema. */
export function inputFor({ parameters = [], requestBody }, filling) {
  const valuesIn = (place) => {
    const given = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(given.map(({ name, schema }) => [name, schema]));
    const required = given.filter(({ required }) => required).map(({ name }) => name);
    return sample({ type: 'object', properties, required }, place, filling);
  };
  const schema = requestBody?.content['application/json']?.schema;
  return {
    params: valuesIn('path'),
    query: valuesIn('query'),
    body: schema && sample(schema, 'body', filling),
  };
}

/** Half a surrogate pair has no encoding, so it gets the bytes that a careless client would send. */
function encode(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function toRequest({ method, path }, { params, query, body }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${encode(one)}`),
  );
  const address = path.replace(/\{(\w+)\}/g, (_, name) => encode(params[name]));
  return { method, address: `${address}?${pairs.join('&')}`, body: JSON.stringify(body) };
}

/**
 * Requests that fit an operation's schema: with only what is required and with everything, for
 * each of `ids`. A field named in `known` gets that value, and other free text gets `text`.
 */
export function requestsFor(operation, { ids, ...filling }) {
  const requests = ids.flatMap((id) =>
    [false, true].map((isFull) =>
      toRequest(operation, inputFor(operation, { ...filling, id, isFull })),
    ),
  );
  return [...new Map(requests.map((request) => [JSON.stringify(request), request])).values()];
}
