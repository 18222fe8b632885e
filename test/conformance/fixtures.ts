import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XmlDocument, XmlValidateError, XsdValidator } from 'libxml2-wasm';

export function getFixturePath(relativePath) {
  const directory = process.env.FIXTURES_DIRECTORY;
  if (!directory) throw new Error('FIXTURES_DIRECTORY is not set; run npm run test:conformance -- DIRECTORY');
  return join(directory, relativePath);
}

export function readFixture(relativePath) {
  return readFileSync(getFixturePath(relativePath));
}

export function readJsonFixture(relativePath) {
  return JSON.parse(readFixture(relativePath).toString());
}

/** Returns the names of the files in `relativePath`. */
export function listFixtures(relativePath) {
  return readdirSync(getFixturePath(relativePath));
}

/** Validates `xml` against a schema in iso20022/xsd and returns the violations. */
export function findSchemaErrors(xml, schemaFileName) {
  const schema = XmlDocument.fromBuffer(readFixture(`iso20022/xsd/${schemaFileName}`));
  const validator = XsdValidator.fromDoc(schema);
  const document = XmlDocument.fromBuffer(Buffer.from(xml));
  try {
    validator.validate(document);
    return [];
  } catch (error) {
    if (!(error instanceof XmlValidateError)) throw error;
    return error.details.map(({ line, message }) => `line ${line}: ${message.trim()}`);
  } finally {
    for (const resource of [document, validator, schema]) resource.dispose();
  }
}
