import * as v from 'valibot';

const SCALAR_CANDIDATES = ['A sample text value', '1', '2027-01-04', 'EUR', 'AAAA', 1, false];

function isIdSchema(schema) {
  return schema.pipe?.some((action) => action.type === 'uuid' || (action !== schema && isIdSchema(action)));
}

/** Each value occurs at least once. Each id is combined with every other sample, because it selects a record's state. */
function listObjectSamples(schema, knownValues) {
  const fields = Object.entries(schema.entries).map(([key, entry]) => ({
    key,
    isId: isIdSchema(entry),
    values: listSamples(entry, key, knownValues),
  }));
  const plainFields = fields.filter(({ isId }) => !isId);
  let samples = Array.from({ length: Math.max(1, ...plainFields.map(({ values }) => values.length)) }, (_, index) =>
    Object.fromEntries(plainFields.map(({ key, values }) => [key, values[index % values.length]])),
  );
  for (const { key, values } of fields.filter(({ isId }) => isId))
    samples = samples.flatMap((sample) => values.map((id) => ({ ...sample, [key]: id })));
  return samples;
}

function listSamples(schema, fieldName, knownValues) {
  const validValues = (knownValues[fieldName] ?? []).filter((value) => v.is(schema, value));
  if (validValues.length > 0) return validValues;
  if (isIdSchema(schema)) throw new Error(`field ${fieldName} needs the id of a real record in createTenant`);

  switch (schema.type) {
    case 'object':
      return listObjectSamples(schema, knownValues);
    case 'array':
      return listSamples(schema.item, fieldName.replace(/s$/, ''), knownValues).map((item) => [item]);
    case 'optional':
    case 'nullable':
    case 'nullish':
      return listSamples(schema.wrapped, fieldName, knownValues);
    case 'union':
    case 'variant':
      return schema.options.flatMap((option) => listSamples(option, fieldName, knownValues));
    case 'picklist':
      return schema.options;
    case 'literal':
      return [schema.literal];
    case 'file':
      return [new File(['<Invoice/>'], 'invoice.xml')];
    case 'unknown':
      return listSamples(v.getMetadata(schema).recordSchema, fieldName, knownValues);
    default:
      return [SCALAR_CANDIDATES.find((candidate) => v.is(schema, candidate))];
  }
}

/** Derives valid inputs that cover every variant of the schema. `knownValues` lists the values to use by field name. */
export function listValidInputs({ name, inputSchema }, knownValues) {
  if (!inputSchema) return [{}];
  const inputs = listSamples(inputSchema, '', knownValues);
  for (const input of inputs) {
    const { issues } = v.safeParse(inputSchema, input);
    if (issues) throw new Error(`procedure ${name} needs a valid value in createTenant: ${v.summarize(issues)}`);
  }
  return inputs;
}

/** Lists every member of `input` at any depth. */
export function listFields(input, parentPath = []) {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function replaceField(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(input) ? [] : {}, input, {
    [key]: replaceField(input[key], remainingPath, value),
  });
}
